import { useCallback, useEffect, useRef, useState } from 'react';
import type { AudioSource, Playback } from '../ports/AudioPlayer';
import { useServices } from './useServices';

export interface Player {
  playingId: string | null;
  failed: boolean;
  /** Plays this, or stops it if it is playing. */
  toggle(id: string, locate: () => Promise<AudioSource>): Promise<void>;
  stop(): void;
}

/** Plays one recording at a time, and falls silent with its component. */
export function usePlayer(): Player {
  const { audio } = useServices();
  const [playingId, setPlayingId] = useState<string | null>(null);
  const [failed, setFailed] = useState(false);
  const current = useRef<{ playback?: Playback } | null>(null);

  const stop = useCallback(() => {
    current.current?.playback?.stop();
    current.current = null;
    setPlayingId(null);
  }, []);

  useEffect(() => stop, [stop]);

  const toggle: Player['toggle'] = async (id, locate) => {
    stop();
    if (id === playingId) {
      return;
    }
    const turn: { playback?: Playback } = {};
    current.current = turn;
    setPlayingId(id);
    setFailed(false);
    try {
      const source = await locate();
      if (current.current === turn) {
        turn.playback = audio.play(source);
        await turn.playback.finished;
      }
    } catch {
      setFailed(true);
    }
    if (current.current === turn) {
      stop();
    }
  };

  return { playingId, failed, toggle, stop };
}
