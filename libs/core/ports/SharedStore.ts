import type { SharedFiles } from '../../common/types/sharedStore';

/** What widgets and background tasks can read. Nothing private goes in. */
export interface SharedStore {
  publish<Name extends keyof SharedFiles>(
    name: Name,
    content: SharedFiles[Name],
  ): Promise<void>;
  /** The tasbih widget's tally as it wrote it, or null before its first tap. */
  readTally(): Promise<string | null>;
  clear(): Promise<void>;
}
