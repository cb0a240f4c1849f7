import { StackActions, useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy, Icon, StarNumber, Tap } from '../../../libs/components';
import type { DivineName } from '../../../libs/content/names/names';
import { spokenLabel } from '../../../libs/localization/spokenLabel';
import { useWording } from '../../../libs/localization/WordingScope';
import { GUTTER, layout } from '../../../libs/styles/metrics';
import { useLargeText } from '../../../libs/styles/PaletteScope';
import { spokenName } from '../../sections/names/spokenName';
import { useFavourites } from './useFavourites';

function Row({ name }: { name: DivineName }): ReactNode {
  const { t, rtl } = useWording();
  const navigation = useNavigation();
  const { number, arabic, transliteration, meaning } = name;
  const favourite = useFavourites().favourites.includes(number);
  const stacked = useLargeText() || rtl;
  const inArabic = (
    <Copy
      arabic
      variant="headline"
      tone="accent"
      align={stacked ? 'start' : 'end'}
      style={!stacked && styles.beside}
    >
      {arabic}
    </Copy>
  );
  const spoken = [
    number,
    spokenName(name, rtl),
    meaning,
    favourite && t('names.favourite'),
  ];

  return (
    <Tap
      aria-label={spokenLabel(spoken)}
      onPress={() => navigation.dispatch(StackActions.push('Name', { number }))}
      style={[layout.row, styles.row]}
    >
      <StarNumber number={number} />
      <View style={layout.fill}>
        {stacked && inArabic}
        {!rtl && <Copy variant="label">{transliteration}</Copy>}
        <Copy variant="caption" tone="muted">
          {meaning}
        </Copy>
      </View>
      {favourite && <Icon name="heart" size={16} tone="pink" />}
      {!stacked && inArabic}
    </Tap>
  );
}

export const NameRow = memo(Row);

const styles = StyleSheet.create({
  row: {
    minHeight: 66,
    paddingStart: 12,
    paddingEnd: GUTTER,
    paddingVertical: 8,
  },
  beside: { maxWidth: '40%' },
});
