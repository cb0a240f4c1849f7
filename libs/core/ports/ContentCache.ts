export interface ContentCache {
  /** Whether the recitation is kept already, or could be now. */
  isAvailable(key: string): Promise<boolean>;
  /** Where to play it from. The first call keeps a copy in the document folder. */
  pathOf(key: string): Promise<string>;
  clear(): Promise<void>;
}
