import type { CrashSink } from '../../libs/core/ports/CrashSink';
import type { KeyValueStore } from '../../libs/core/ports/KeyValueStore';
import { storedCrashSink } from '../../src/services/storedCrashSink';

export function consoleCrashSink(storage: KeyValueStore): CrashSink {
  const sink = storedCrashSink(storage);
  return {
    ...sink,
    record(report) {
      console.info('Crash report', report);
      return sink.record(report);
    },
  };
}
