import type { AudioPlayer } from '../../libs/core/ports/AudioPlayer';
import { voiceResource } from '../../libs/core/rules/alertSounds';

export const audio: AudioPlayer = {
  play(source) {
    const element = new Audio(
      'path' in source
        ? source.path
        : `/audio/android/raw/${voiceResource(source.voiceId)}.ogg`,
    );
    document.head.append(element);
    const finished = new Promise<void>((resolve, reject) => {
      element.onpause = () => resolve();
      element.play().catch(reject);
    });
    return {
      finished: finished.finally(() => element.remove()),
      stop: () => element.pause(),
    };
  },
};
