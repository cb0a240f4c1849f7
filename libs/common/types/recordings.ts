interface Credited {
  credit: string;
  licence: string;
  page: string;
}

export interface Voice extends Credited {
  id: string;
  /** Holds the line said only at dawn, so it suits no other prayer. */
  fajr: boolean;
}

export interface Recitation extends Credited {
  /** Its file is `recitations/<key>.mp3` among the bundled files. */
  key: string;
  /** The duaa that it recites. */
  duaaId: string;
}

/** The recordings that this build carries. Both lists may be empty. */
export interface Recordings {
  voices: Voice[];
  recitations: Recitation[];
}
