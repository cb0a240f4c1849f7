import manifest from '../../assets/data/manifest.json';
import type { Recordings } from '../../libs/common/types/recordings';

export const bundledRecordings: Recordings = {
  voices: manifest.voices,
  recitations: manifest.recitations,
};
