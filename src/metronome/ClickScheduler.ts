import type {
  AudioBufferSourceNode,
  AudioContext,
  AudioNode,
  GainNode,
} from 'react-native-audio-api';
import type { AppSettings } from '../settings/appSettings';
import { createClickBuffers, type ClickBuffers } from './clickBuffers';

export type ClickSettings = Pick<
  AppSettings,
  'metronomeBpm' | 'beatsPerBar' | 'isAccentEnabled' | 'metronomeVolume'
>;

/** Clicks are queued this far ahead, so that they outlast a stall of the JavaScript thread. */
const LOOKAHEAD_SECONDS = 3;
/** The audio thread may already be rendering anything sooner than this, so it is left unchanged. */
const COMMITTED_SECONDS = 0.05;
/** A change replaces every queued click, so a slider drag is applied at this interval. */
const CHANGE_INTERVAL_SECONDS = 0.2;
const VOLUME_TIME_CONSTANT_SECONDS = 0.01;

interface Beat {
  /** Counts from the start of the run. */
  readonly index: number;
  readonly indexInBar: number;
  readonly time: number;
}

interface Click extends Beat {
  readonly source: AudioBufferSourceNode;
}

/** One run of the metronome. Every time is on the audio clock, in seconds. */
export class ClickScheduler {
  private readonly buffers: ClickBuffers;
  private readonly output: GainNode;
  /** Each beat's time is computed from this one point, so rounding never accumulates. */
  private anchor: { readonly time: number; readonly beatPosition: number };
  /** The latest click that has sounded, followed by the queued ones. */
  private clicks: Click[] = [];
  private lastChangeTime = -Infinity;

  constructor(
    private readonly context: AudioContext,
    destination: AudioNode,
    private settings: ClickSettings,
    private readonly onTempoChange: (bpm: number, beatTime: number) => void,
  ) {
    this.buffers = createClickBuffers(context);
    this.output = context.createGain();
    this.output.gain.value = settings.metronomeVolume;
    this.output.connect(destination);
    this.anchor = { time: context.currentTime + COMMITTED_SECONDS, beatPosition: 0 };
    this.queueClicks();
    onTempoChange(settings.metronomeBpm, this.anchor.time);
  }

  /** Call on every tick of the audio clock. */
  update(settings: ClickSettings): void {
    const now = this.context.currentTime;
    if (settings !== this.settings && now - this.lastChangeTime >= CHANGE_INTERVAL_SECONDS) {
      this.lastChangeTime = now;
      this.applySettings(settings, now);
    }
    this.queueClicks();
    while (this.clicks.length > 1 && this.clicks[1].time <= now) {
      this.clicks.shift();
    }
  }

  /** Returns the beats since the start of the bar, with their fraction; null before the first. */
  getBarPosition(): number | null {
    const now = this.context.currentTime;
    const nextIndex = this.clicks.findIndex(click => click.time > now);
    if (nextIndex < 1) {
      return null;
    }
    const current = this.clicks[nextIndex - 1];
    return current.indexInBar + (now - current.time) / (this.clicks[nextIndex].time - current.time);
  }

  stop(): void {
    this.cancelClicks(-Infinity);
  }

  private applySettings(settings: ClickSettings, now: number): void {
    const previous = this.settings;
    const changeTime = Math.max(now + COMMITTED_SECONDS, this.anchor.time);
    const hasTempoChanged = settings.metronomeBpm !== previous.metronomeBpm;
    const hasBarChanged =
      settings.beatsPerBar !== previous.beatsPerBar ||
      settings.isAccentEnabled !== previous.isAccentEnabled;
    // The beat in progress keeps its elapsed fraction, so that no beat is doubled or dropped.
    this.anchor = { time: changeTime, beatPosition: this.getBeatPosition(changeTime) };
    this.settings = settings;

    if (settings.metronomeVolume !== previous.metronomeVolume) {
      this.output.gain.setTargetAtTime(settings.metronomeVolume, now, VOLUME_TIME_CONSTANT_SECONDS);
    }
    if (hasTempoChanged || hasBarChanged) {
      this.cancelClicks(changeTime);
    }
    if (hasTempoChanged) {
      const nextBeatTime = this.getBeatTime(Math.ceil(this.anchor.beatPosition));
      this.onTempoChange(settings.metronomeBpm, nextBeatTime);
    }
  }

  private getBeatPosition(time: number): number {
    return this.anchor.beatPosition + ((time - this.anchor.time) * this.settings.metronomeBpm) / 60;
  }

  private getBeatTime(index: number): number {
    return (
      this.anchor.time + ((index - this.anchor.beatPosition) * 60) / this.settings.metronomeBpm
    );
  }

  private getNextBeat(previous: Beat | undefined): Beat {
    if (!previous) {
      return { index: 0, indexInBar: 0, time: this.getBeatTime(0) };
    }
    const isBarComplete = previous.indexInBar + 1 >= this.settings.beatsPerBar;
    return {
      index: previous.index + 1,
      indexInBar: isBarComplete ? 0 : previous.indexInBar + 1,
      time: this.getBeatTime(previous.index + 1),
    };
  }

  private queueClicks(): void {
    const now = this.context.currentTime;
    let beat: Beat | undefined = this.clicks[this.clicks.length - 1];
    while (!beat || beat.time < now + LOOKAHEAD_SECONDS) {
      beat = this.getNextBeat(beat);
      // Beats missed in a stall longer than the look-ahead are counted, but not played late.
      if (beat.time >= now) {
        this.clicks.push({ ...beat, source: this.startClick(beat) });
      }
    }
  }

  private startClick({ indexInBar, time }: Beat): AudioBufferSourceNode {
    const isAccented = indexInBar === 0 && this.settings.isAccentEnabled;
    const source = this.context.createBufferSource();
    source.buffer = isAccented ? this.buffers.accented : this.buffers.regular;
    source.connect(this.output);
    source.start(time);
    return source;
  }

  private cancelClicks(afterTime: number): void {
    // A source stays connected, because the engine frees it only after rendering its end.
    this.clicks.filter(click => click.time > afterTime).forEach(click => click.source.stop());
    this.clicks = this.clicks.filter(click => click.time <= afterTime);
  }
}
