export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export type PickedFile = { text: string } | 'cancelled' | 'tooLarge';

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
  /** Removes the temporary files of earlier shares that are at least this old. */
  removeTemporaryFiles(minAgeMs: number): Promise<void>;
  /** A file that is too large is never read. */
  pickFile(maxBytes: number): Promise<PickedFile>;
}
