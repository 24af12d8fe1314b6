import { CHANNEL_COUNT } from '../midi/constants';

export const MPE_MEMBER_BEND_RANGE = 48;
const LOWER_MANAGER_INDEX = 0;
const UPPER_MANAGER_INDEX = CHANNEL_COUNT - 1;
const MAX_MEMBER_COUNT = CHANNEL_COUNT - 1;

/** Which channels are MPE members, and of which manager channel. Immutable. */
export class MpeZones {
  static readonly NONE = new MpeZones(0, 0);
  /** For a controller that never sends RPN 6. */
  static readonly FULL_LOWER_ZONE = new MpeZones(MAX_MEMBER_COUNT, 0);

  private constructor(
    private readonly lowerMemberCount: number,
    private readonly upperMemberCount: number,
  ) {}

  /**
   * Applies RPN 6, which only channels 1 and 16 accept. The other zone shrinks to make room.
   * Returns this object when the message has no effect.
   */
  configure(channelIndex: number, requestedMemberCount: number): MpeZones {
    const memberCount = Math.min(requestedMemberCount, MAX_MEMBER_COUNT);
    const otherLimit =
      memberCount === 0 ? MAX_MEMBER_COUNT : Math.max(0, CHANNEL_COUNT - 2 - memberCount);
    if (channelIndex === LOWER_MANAGER_INDEX && (memberCount > 0 || this.lowerMemberCount > 0)) {
      return new MpeZones(memberCount, Math.min(this.upperMemberCount, otherLimit));
    }
    if (channelIndex === UPPER_MANAGER_INDEX && (memberCount > 0 || this.upperMemberCount > 0)) {
      return new MpeZones(Math.min(this.lowerMemberCount, otherLimit), memberCount);
    }
    return this;
  }

  isEmpty(): boolean {
    return this.lowerMemberCount === 0 && this.upperMemberCount === 0;
  }

  /** Returns null for a channel that is not a member. */
  getManagerIndex(channelIndex: number): number | null {
    if (channelIndex > LOWER_MANAGER_INDEX && channelIndex <= this.lowerMemberCount) {
      return LOWER_MANAGER_INDEX;
    }
    const distance = UPPER_MANAGER_INDEX - channelIndex;
    return distance > 0 && distance <= this.upperMemberCount ? UPPER_MANAGER_INDEX : null;
  }

  /** Returns true when a pedal or mode message on `channelIndex` acts on `noteChannelIndex`. */
  isControlledBy(noteChannelIndex: number, channelIndex: number): boolean {
    return (
      noteChannelIndex === channelIndex || this.getManagerIndex(noteChannelIndex) === channelIndex
    );
  }
}
