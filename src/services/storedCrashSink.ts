import type { CrashReport, CrashSink } from '../../libs/core/ports/CrashSink';
import type { KeyValueStore } from '../../libs/core/ports/KeyValueStore';

const PREFIX = 'crash/';
const MOST_KEPT = 10;

/** Reports stay on the phone until the user shares them. */
export function storedCrashSink(storage: KeyValueStore): CrashSink {
  const keys = async (): Promise<string[]> =>
    (await storage.getAllKeys()).filter(key => key.startsWith(PREFIX)).sort();

  return {
    async record(report) {
      await storage.setMany({ [PREFIX + report.at]: JSON.stringify(report) });
      await storage.removeMany((await keys()).slice(0, -MOST_KEPT));
    },
    async reports() {
      const inOrder = await keys();
      const texts = await storage.getMany(inOrder);
      return inOrder.map((key): CrashReport => JSON.parse(String(texts[key])));
    },
    clear: async () => storage.removeMany(await keys()),
  };
}
