import { useCallback } from 'react';
import type { Language } from '../../libs/common/constants/appearance';
import { useLoaded, type Loaded } from '../../libs/core/hooks/useLoaded';
import { useWording } from '../../libs/localization/WordingScope';

type Loader<Content> = (language: Language) => Promise<Content>;

const lastLoaded = new Map<
  Loader<unknown>,
  { language: Language; value: unknown }
>();

/** Bundled content in the user's language. Once loaded, it is there on a screen's first frame. */
export function useContent<Content>(load: Loader<Content>): Loaded<Content> {
  const { language } = useWording();
  const loaded = useLoaded(
    useCallback(async () => {
      if (lastLoaded.get(load)?.language !== language) {
        lastLoaded.set(load, { language, value: await load(language) });
      }
      return lastLoaded.get(load)?.value as Content;
    }, [load, language]),
  );
  const last = lastLoaded.get(load);
  return last?.language === language
    ? { status: 'ready', value: last.value as Content }
    : loaded;
}
