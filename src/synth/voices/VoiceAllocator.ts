import type { Voice } from './Voice';

export const MAX_VOICE_COUNT = 16;

/** Keeps the voices of all chains within the polyphony limit. */
export class VoiceAllocator {
  /** Oldest first. */
  private voices: Voice[] = [];

  /**
   * Adds a voice that has just started. Over the limit, it steals the oldest voice that is already
   * fading (released, or a drum hit), or else the oldest voice.
   */
  addVoice(newVoice: Voice): void {
    const time = newVoice.startTime;
    this.removeEndedVoices(time);
    if (this.voices.length >= MAX_VOICE_COUNT) {
      const fadingVoice = this.voices.find(voice => voice.isReleased || voice.oneShot !== null);
      (fadingVoice ?? this.voices[0]).stop(time);
    }
    this.voices.push(newVoice);
  }

  removeEndedVoices(time: number): void {
    this.voices = this.voices.filter(voice => !voice.isStopped && voice.endTime > time);
  }
}
