import type { ReactNode } from 'react';
import { QuranText } from '../../../libs/components';
import {
  opensWithBasmala,
  type Quran,
  type VerseRange,
} from '../../../libs/content/quran/verses';

export function Basmala({
  above,
  quran,
}: {
  above: VerseRange;
  quran: Quran;
}): ReactNode {
  return (
    opensWithBasmala(above) && (
      <QuranText verses={[{ text: quran.verse(1, 1).text }]} />
    )
  );
}
