export interface CrashReport {
  at: string;
  version: string;
  platform: string;
  kind: string;
  frames: string[];
}

export interface CrashSink {
  record(report: CrashReport): Promise<void>;
  /** Oldest first. */
  reports(): Promise<CrashReport[]>;
  clear(): Promise<void>;
}
