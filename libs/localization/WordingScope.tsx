import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Locale } from './locale';
import { loadWording, type Wording } from './wording';

const WordingContext = createContext<Wording | null>(null);

interface Props {
  locale: Locale;
  children: ReactNode;
}

/** The last language stays up until the next has loaded, so a switch keeps every screen in place. */
export function WordingScope({ locale, children }: Props): ReactNode {
  const [wording, setWording] = useState<Wording | null>(null);

  useEffect(() => {
    let wanted = true;
    loadWording(locale).then(next => wanted && setWording(next));
    return () => {
      wanted = false;
    };
  }, [locale]);

  return (
    wording && (
      <I18nextProvider i18n={wording.translator}>
        <WordingContext value={wording}>{children}</WordingContext>
      </I18nextProvider>
    )
  );
}

/** For a component that needs more than `useTranslation` gives: formats, direction or language. */
export function useWording(): Wording {
  const wording = useContext(WordingContext);
  if (!wording) {
    throw new Error('useWording needs a WordingScope above it');
  }
  return wording;
}
