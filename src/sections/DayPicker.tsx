import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { monthOf } from '../../libs/common/time/dates';
import type { DateKey } from '../../libs/common/types/time';
import { DayNumber, MonthGrid, Tap } from '../../libs/components';
import { useWording } from '../../libs/localization/WordingScope';
import { layout, RADII } from '../../libs/styles/metrics';
import { usePalette } from '../../libs/styles/PaletteScope';
import { MonthPager } from './MonthPager';

interface Props {
  selected: DateKey;
  latest: DateKey;
  onPick(date: DateKey): void;
}

export function DayPicker({ selected, latest, onPick }: Props): ReactNode {
  const { format } = useWording();
  const { accent } = usePalette();
  const [month, setMonth] = useState(monthOf(selected));

  const renderDay = (date: DateKey): ReactNode => (
    <Tap
      role="radio"
      aria-checked={date === selected}
      aria-label={format.fullDate(date)}
      disabled={date > latest}
      onPress={() => onPick(date)}
      style={[
        layout.centre,
        styles.day,
        date === selected && { backgroundColor: accent },
        date > latest && styles.unavailable,
      ]}
    >
      <DayNumber date={date} tone={date === selected ? 'onHue' : 'text'} />
    </Tap>
  );

  return (
    <>
      <MonthPager month={month} onChange={setMonth} />
      <MonthGrid month={month} renderDay={renderDay} />
    </>
  );
}

const styles = StyleSheet.create({
  day: { borderRadius: RADII.field },
  unavailable: { opacity: 0.35 },
});
