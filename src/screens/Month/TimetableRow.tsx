import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DAY_TIMES } from '../../../libs/common/constants/prayers';
import { weekdayOf } from '../../../libs/common/time/dates';
import type { DateKey } from '../../../libs/common/types/time';
import type { Timetable } from '../../../libs/common/types/timetable';
import {
  Copy,
  DayNumber,
  Icon,
  ListRow,
  PRAYER_ICONS,
} from '../../../libs/components';
import { spokenLabel } from '../../../libs/localization/spokenLabel';
import { useWording } from '../../../libs/localization/WordingScope';
import { layout, RADII } from '../../../libs/styles/metrics';
import { useLargeText, usePalette } from '../../../libs/styles/PaletteScope';

export function TimetableHead(): ReactNode {
  const { t } = useWording();
  return (
    !useLargeText() && (
      <View aria-hidden style={styles.row}>
        <View style={styles.day} />
        {DAY_TIMES.map(name => (
          <View key={name} style={[layout.fill, layout.centre]}>
            <Icon name={PRAYER_ICONS[name]} size={18} />
            <Copy variant="columnHead" tone="muted" align="center">
              {name === 'sunrise' ? t('month.sunrise') : t(`prayers.${name}`)}
            </Copy>
          </View>
        ))}
      </View>
    )
  );
}

interface Props {
  date: DateKey;
  timetable: Timetable;
  isToday: boolean;
}

/** A line of the table or, where the text is too large for columns, the same in words. */
export function TimetableRow({
  date,
  timetable: { on, tz },
  isToday,
}: Props): ReactNode {
  const { t, format } = useWording();
  const { hero } = usePalette();
  const times = on(date);
  const inWords = DAY_TIMES.map(name => {
    const { at, estimated } = times[name];
    const time = `${t(`prayers.${name}`)} ${format.clock(at, tz)}`;
    return estimated ? `${time} (${t('today.estimated')})` : time;
  });

  if (useLargeText()) {
    return (
      <ListRow
        title={format.dayOfYear(date)}
        caption={inWords.join('\n')}
        value={isToday ? t('dates.today') : undefined}
      />
    );
  }
  const tone = isToday ? 'onHero' : 'text';
  return (
    <View
      accessible
      role="group"
      aria-label={spokenLabel([format.dayOfYear(date), ...inWords])}
      style={[styles.row, isToday && { backgroundColor: hero }]}
    >
      <View style={styles.day}>
        <DayNumber date={date} tone={tone} />
        <Copy
          variant="columnHead"
          align="center"
          tone={isToday ? 'onHero' : 'muted'}
        >
          {format.shortWeekday(weekdayOf(date))}
        </Copy>
      </View>
      {DAY_TIMES.map(name => (
        <Copy
          key={name}
          variant="cell"
          align="center"
          tone={tone}
          tabular
          style={layout.fill}
        >
          {format.bareClock(times[name].at, tz) +
            (times[name].estimated ? '*' : '')}
        </Copy>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 5,
    borderRadius: RADII.field,
  },
  day: { flex: 1.1 },
});
