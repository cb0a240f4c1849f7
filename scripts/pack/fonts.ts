import { cpSync } from 'node:fs';
import { FACES } from '../../libs/common/constants/appearance';
import { inAssets, inPackage } from '../paths';

const SOURCES: Record<keyof typeof FACES, string> = {
  quran: 'amiri-quran/400Regular/AmiriQuran_400Regular.ttf',
  naskh: 'noto-naskh-arabic/400Regular/NotoNaskhArabic_400Regular.ttf',
  naskhBold: 'noto-naskh-arabic/700Bold/NotoNaskhArabic_700Bold.ttf',
  nastaliq: 'noto-nastaliq-urdu/400Regular/NotoNastaliqUrdu_400Regular.ttf',
  nastaliqBold: 'noto-nastaliq-urdu/700Bold/NotoNastaliqUrdu_700Bold.ttf',
};

export function packFonts(): void {
  for (const face of Object.keys(FACES) as (keyof typeof FACES)[]) {
    cpSync(
      inPackage('@expo-google-fonts', SOURCES[face]),
      inAssets('fonts', `${FACES[face]}.ttf`),
    );
  }
}
