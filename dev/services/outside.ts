import type { Links } from '../../libs/core/ports/Links';
import type { Sharing } from '../../libs/core/ports/Sharing';
import { showBanner } from './banner';

/** The address bar brings links in. Those going out are shown, so the preview stays offline. */
export const links: Links = {
  initial: async () => null,
  subscribe: () => () => undefined,
  open: async url => showBanner({ title: 'The phone would open', body: url }),
};

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
    });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export const sharing: Sharing = {
  shareText: async body => showBanner({ title: 'The phone would share', body }),
  async shareFile({ name, mimeType, text }) {
    const href = URL.createObjectURL(
      new File([text], name, { type: mimeType }),
    );
    Object.assign(document.createElement('a'), {
      href,
      download: name,
    }).click();
    URL.revokeObjectURL(href);
  },
  removeTemporaryFiles: async () => undefined,
  async pickFile(maxBytes) {
    const file = await chooseFile();
    if (!file) {
      return 'cancelled';
    }
    return file.size > maxBytes ? 'tooLarge' : { text: await file.text() };
  },
};
