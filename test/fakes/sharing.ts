import type { PickedFile, Sharing } from '../../libs/core/ports/Sharing';

export interface FakeSharing extends Sharing {
  /** The text last shared, as it is or in a file. */
  shared: string;
  /** What the file picker will hand over. */
  picked: PickedFile;
}

export function fakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    shared: '',
    picked: 'cancelled',
    async shareText(text) {
      sharing.shared = text;
    },
    shareFile: ({ text }) => sharing.shareText(text),
    removeTemporaryFiles: async () => undefined,
    pickFile: async () => sharing.picked,
  };
  return sharing;
}
