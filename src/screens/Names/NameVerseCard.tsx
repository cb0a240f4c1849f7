import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Copy, Hairline, Panel, QuranText } from '../../../libs/components';
import type { NameVerse } from '../../../libs/content/names/names';
import type { Quran } from '../../../libs/content/quran/verses';
import { VerseSource } from '../../sections/quran/VerseSource';

interface Props {
  verse: NameVerse;
  note?: string;
  quran: Quran;
}

export function NameVerseCard({
  verse: { surah, ayah, positions, attestation },
  note,
  quran,
}: Props): ReactNode {
  const { t } = useTranslation();
  const verse = quran.verse(surah, ayah);
  const standing = t(`names.attestation.${attestation}`);
  return (
    <Panel>
      <QuranText verses={[verse]} marked={positions} />
      {verse.translation && <Copy selectable>{verse.translation}</Copy>}
      <VerseSource range={{ surah, from: ayah, to: ayah }} />
      <Hairline />
      <Copy variant="caption" tone="accent">
        {note ? `${standing} ${note}` : standing}
      </Copy>
    </Panel>
  );
}
