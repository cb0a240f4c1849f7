import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy, QuranText } from '../../../../libs/components';
import type { Duaa } from '../../../../libs/content/duaas/duaas';
import type { Quran } from '../../../../libs/content/quran/verses';
import { useWording } from '../../../../libs/localization/WordingScope';
import { Basmala } from '../Basmala';

/** The words to say: in Arabic and, for those who do not read its script, in Latin letters. */
export function DuaaWords({
  duaa,
  quran,
}: {
  duaa: Duaa;
  quran: Quran;
}): ReactNode {
  const { rtl } = useWording();
  return (
    <>
      {'verses' in duaa ? (
        <View>
          <Basmala above={duaa.verses} quran={quran} />
          <QuranText verses={quran.range(duaa.verses)} />
        </View>
      ) : (
        <Copy arabic variant="recited" align="center">
          {duaa.arabic}
        </Copy>
      )}
      {!rtl && <Copy tone="muted">{duaa.transliteration}</Copy>}
    </>
  );
}
