import type { SharedStore } from '../../libs/core/ports/SharedStore';
import Shell from './native/NativeIbkarShell';

export const widgetPublisher: SharedStore = {
  publish: (name, content) => Shell.writeShared(name, JSON.stringify(content)),
  readTally: async () => (await Shell.readShared('tally')) ?? null,
  clear: () => Shell.clearShared(),
};
