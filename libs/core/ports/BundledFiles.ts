/** The files under `assets/files`, which ship beside the JavaScript bundle. */
export interface BundledFiles {
  /** Rejects if the file is absent or unreadable. */
  readText(path: string): Promise<string>;
}
