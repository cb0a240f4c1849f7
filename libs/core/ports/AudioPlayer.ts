export type AudioSource = { voiceId: string } | { path: string };

export interface Playback {
  /** Resolves at the end or when stopped; rejects if the audio cannot play. */
  finished: Promise<void>;
  stop(): void;
}

export interface AudioPlayer {
  play(source: AudioSource): Playback;
}
