import { useMemo, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { PREFERENCES } from '../../libs/common/records/catalogue';
import { Directed } from '../../libs/components';
import { WordingScope } from '../../libs/localization/WordingScope';
import { useGate } from '../../libs/redux/hooks/useGate';
import { useAppSelector, useSetting } from '../../libs/redux/hooks/useStore';
import {
  selectLocale,
  selectTheme,
} from '../../libs/redux/selectors/appearance';
import { layout } from '../../libs/styles/metrics';
import { PaletteScope } from '../../libs/styles/PaletteScope';
import { PALETTES } from '../../libs/styles/palettes';

/** Puts the user's theme, text size, language and direction on everything inside. */
export function Dressing({ children }: { children: ReactNode }): ReactNode {
  const palette = PALETTES[useAppSelector(selectTheme)];
  const textScale = useAppSelector(state => state.phone.textScale);
  const { backgroundId } = useSetting(PREFERENCES);
  const background = useGate({ kind: 'background' }) ? backgroundId : null;
  const look = useMemo(
    () => ({ palette, background, textScale }),
    [palette, background, textScale],
  );
  return (
    <PaletteScope value={look}>
      <StatusBar barStyle={palette.dark ? 'light-content' : 'dark-content'} />
      <WordingScope locale={useAppSelector(selectLocale)}>
        <Directed style={[layout.fill, { backgroundColor: palette.page }]}>
          {children}
        </Directed>
      </WordingScope>
    </PaletteScope>
  );
}
