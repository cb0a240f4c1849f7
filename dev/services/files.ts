import type { BundledFiles } from '../../libs/core/ports/BundledFiles';
import type { KeptFiles } from '../../src/services/fileContentCache';

const KEPT = 'kept';

const urlOf = (path: string): string => `/files/${path}`;

async function fetchBundled(path: string): Promise<Response> {
  // Asked for anything, the server would answer a missing file with the app's page.
  const response = await fetch(urlOf(path), {
    headers: { Accept: 'application/octet-stream' },
  });
  if (!response.ok) {
    throw new Error(`${path} is not bundled`);
  }
  return response;
}

export const bundledFiles: BundledFiles = {
  readText: async path => (await fetchBundled(path)).text(),
};

/** The browser's cache stands in for the document folder. */
export const keptFiles: KeptFiles = {
  isBundled: path => fetchBundled(path).then(Boolean, () => false),
  isKept: path => caches.match(urlOf(path), { ignoreVary: true }).then(Boolean),
  keep: async path =>
    (await caches.open(KEPT)).put(urlOf(path), await fetchBundled(path)),
  async locate(path) {
    const kept = (await caches.match(urlOf(path), {
      ignoreVary: true,
    })) as Response;
    return URL.createObjectURL(await kept.blob());
  },
  async clear() {
    await caches.delete(KEPT);
  },
};
