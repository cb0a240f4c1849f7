import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import type {
  AudioPlayer,
  AudioSource,
} from '../../libs/core/ports/AudioPlayer';
import { iosSound, voiceResource } from '../../libs/core/rules/alertSounds';

/** A file name and its folder. With no folder, Android reads a bare name from `res/raw`. */
function locate(source: AudioSource): [string, string] {
  if ('path' in source) {
    return [source.path, ''];
  }
  return Platform.OS === 'ios'
    ? [iosSound({ kind: 'voice', ...source }), Sound.MAIN_BUNDLE]
    : [voiceResource(source.voiceId), ''];
}

export const soundPlayer: AudioPlayer = {
  play(source) {
    let stop = (): void => {};
    const finished = new Promise<void>((resolve, reject) => {
      let stopped = false;
      Sound.setCategory('Playback');
      const sound = new Sound(...locate(source), error => {
        if (error) {
          reject(error);
        } else if (stopped) {
          sound.release();
        } else {
          sound.play(played => {
            sound.release();
            return played ? resolve() : reject(new Error('Playback failed'));
          });
        }
      });
      stop = () => {
        stopped = true;
        sound.stop(() => sound.release());
        resolve();
      };
    });
    return { finished, stop };
  },
};
