import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateKey } from '../../../libs/common/types/time';
import { useWidth } from '../../../libs/components';
import { useMinute } from '../../../libs/core/hooks/useNow';
import { prayerSpan } from '../../../libs/core/rules/prayerDay';
import { useAppSelector } from '../../../libs/redux/hooks/useStore';
import { selectTimetable } from '../../../libs/redux/selectors/times';
import { useLook } from '../../../libs/styles/PaletteScope';
import { useDayMarks } from '../../sections/marks/useDayMarks';
import { PrayerTile } from './PrayerTile';
import type { Tile, TileName } from './tileTime';

const WIDTH_FOR_TWO_COLUMNS = 340;

interface Props {
  date: DateKey;
  names: TileName[];
  /** Those whose circle is left out. */
  unmarkable?: TileName[];
  onOpen(tile: Tile): void;
}

export function PrayerTiles({
  date,
  names,
  unmarkable = [],
  onOpen,
}: Props): ReactNode {
  const timetable = useAppSelector(selectTimetable);
  const standingOf = useDayMarks(date);
  const now = useMinute();
  const [width, onLayout] = useWidth();
  const paired = width >= WIDTH_FOR_TWO_COLUMNS * useLook().textScale;

  const isWide = (name: TileName): boolean =>
    !paired || name === 'tahajjud' || names.length < 3;

  function isRunning(name: TileName): boolean {
    const span = name !== 'sunrise' && prayerSpan(timetable, date, name);
    return span && span.start <= now && now < span.end;
  }
  // Isha's time runs on through Tahajjud's, and the later one is shown as current.
  const current = names.filter(isRunning).at(-1);

  return (
    <View onLayout={onLayout} style={styles.grid}>
      {names.map(name => (
        <View key={name} style={isWide(name) ? styles.whole : styles.half}>
          <PrayerTile
            tile={{ date, name }}
            current={name === current}
            standing={
              name === 'sunrise' || unmarkable.includes(name)
                ? undefined
                : standingOf(name)
            }
            wide={isWide(name)}
            onOpen={() => onOpen({ date, name })}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  half: { flexBasis: '40%', flexGrow: 1 },
  whole: { flexBasis: '100%' },
});
