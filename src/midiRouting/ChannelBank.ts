import type { AudioTiming } from '../audio/AudioEngine';
import { BEND_CENTER, CHANNEL_COUNT, DEFAULT_BEND_RANGE } from '../midi/constants';
import { ExpressionSource, type Expression } from '../synth/ExpressionSource';
import { MAX_VOICE_COUNT } from '../synth/voices/VoiceAllocator';
import { ChannelState } from './ChannelState';
import { computeExpression, type ControllerValues } from './controllerValues';
import { MPE_MEMBER_BEND_RANGE, MpeZones } from './MpeZones';
import { isAnyChannel, type ChannelPredicate } from './NoteTracker';

/** The expression of a channel, or of one MPE note. */
interface Follower {
  readonly source: ExpressionSource;
  readonly channelIndex: number;
  /** The channel's live values, or a copy from the time that an MPE note's key came up. */
  values: ControllerValues;
  readonly manager: ControllerValues | null;
}

/** The 16 channels of the device, and the expression that they give to notes. */
export class ChannelBank {
  readonly channels = Array.from({ length: CHANNEL_COUNT }, () => new ChannelState());
  zones = MpeZones.NONE;
  smoothingSeconds = 0;
  private readonly channelFollowers = new Map<number, Follower>();
  private noteFollowers: Follower[] = [];

  constructor(private readonly timing: AudioTiming) {}

  /** Each note of an MPE member channel gets its own source. */
  getExpressionSource(channelIndex: number): ExpressionSource {
    const managerIndex = this.zones.getManagerIndex(channelIndex);
    if (managerIndex === null) {
      const follower =
        this.channelFollowers.get(channelIndex) ?? this.createFollower(channelIndex, null);
      this.channelFollowers.set(channelIndex, follower);
      return follower.source;
    }
    if (this.noteFollowers.length >= 2 * MAX_VOICE_COUNT) {
      this.noteFollowers = this.noteFollowers.filter(
        follower => this.isKeyDown(follower) || follower.source.listeners.size > 0,
      );
    }
    const follower = this.createFollower(channelIndex, this.channels[managerIndex].values);
    this.noteFollowers.push(follower);
    return follower.source;
  }

  /** From now on, an MPE note follows only its manager: another finger may take its channel. */
  detachFromMemberChannel(source: ExpressionSource): void {
    const follower = this.noteFollowers.find(candidate => candidate.source === source);
    if (follower !== undefined) {
      follower.values = { ...follower.values };
    }
  }

  /** Passes a change of the channel's values on to its notes. */
  publishChannel(channelIndex: number): void {
    const { values } = this.channels[channelIndex];
    const channelFollower = this.channelFollowers.get(channelIndex);
    if (channelFollower !== undefined) {
      this.publishFollower(channelFollower);
    }
    for (const follower of this.noteFollowers) {
      if (follower.values === values || follower.manager === values) {
        this.publishFollower(follower);
      }
    }
  }

  publishAllChannels(): void {
    this.channelFollowers.forEach(follower => this.publishFollower(follower));
    this.noteFollowers.forEach(follower => this.publishFollower(follower));
  }

  isSustained(channelIndex: number): boolean {
    const managerIndex = this.zones.getManagerIndex(channelIndex);
    return (
      this.channels[channelIndex].isSustainDown ||
      (managerIndex !== null && this.channels[managerIndex].isSustainDown)
    );
  }

  /** RPN 0. On an MPE member channel, it sets every member of the zone. */
  setBendRange(channelIndex: number, semitones: number): void {
    const managerIndex = this.zones.getManagerIndex(channelIndex);
    this.channels.forEach(({ values }, index) => {
      const isInZone = managerIndex !== null && this.zones.getManagerIndex(index) === managerIndex;
      if (index === channelIndex || isInZone) {
        values.bendRange = semitones;
      }
    });
    this.publishAllChannels();
  }

  /** Sets the zones, and gives each affected channel the default bend range of its role. */
  configure(zones: MpeZones, bendRange: number, isAffected: ChannelPredicate = isAnyChannel): void {
    this.zones = zones;
    const nonMemberRange = zones.isEmpty() ? bendRange : DEFAULT_BEND_RANGE;
    this.channels.forEach(({ values }, index) => {
      const isMember = zones.getManagerIndex(index) !== null;
      if (isAffected(index)) {
        values.bendRange = isMember ? MPE_MEMBER_BEND_RANGE : nonMemberRange;
      }
    });
    this.publishAllChannels();
  }

  /**
   * Returns every controller but the volume and bend range to rest. The notes that are ringing out
   * keep their level, so that a release at zero breath does not become loud.
   */
  resetControllers(): void {
    this.channels.forEach(({ values }) => {
      values.bend = BEND_CENTER;
    });
    this.publishAllChannels();
    this.channelFollowers.clear();
    this.noteFollowers = [];
    for (const channel of this.channels) {
      channel.resetControllers();
      channel.values.breath = null;
      channel.values.timbre = 0;
    }
  }

  private isKeyDown(follower: Follower): boolean {
    return follower.values === this.channels[follower.channelIndex].values;
  }

  private createFollower(channelIndex: number, manager: ControllerValues | null): Follower {
    const { values } = this.channels[channelIndex];
    const source = new ExpressionSource(this.timing, this.computeExpression({ values, manager }));
    return { source, channelIndex, values, manager };
  }

  private computeExpression({ values, manager }: Pick<Follower, 'values' | 'manager'>): Expression {
    return computeExpression(values, manager, this.smoothingSeconds);
  }

  private publishFollower(follower: Follower): void {
    follower.source.setExpression(this.computeExpression(follower));
  }
}
