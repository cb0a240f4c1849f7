import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { weeksOfMonth } from '../common/time/dates';
import type { DateKey, MonthKey } from '../common/types/time';
import { useWording } from '../localization/WordingScope';
import { layout, MIN_TARGET } from '../styles/metrics';
import { Copy } from './Copy';
import { Panel } from './Panel';
import { useWidth } from './useWidth';

interface Props {
  month: MonthKey;
  renderDay(date: DateKey): ReactNode;
}

export function MonthGrid({ month, renderDay }: Props): ReactNode {
  const { format, firstWeekday } = useWording();
  const [width, onLayout] = useWidth();
  const weeks = weeksOfMonth(month, firstWeekday);
  // On the narrowest phones the card borrows from the gutters, so that each day stays a thumb wide.
  const spare = (width - 7 * MIN_TARGET) / 2;
  const fit = {
    marginHorizontal: Math.min(0, spare),
    paddingHorizontal: Math.max(0, Math.min(8, spare)),
  };

  return (
    <View onLayout={onLayout}>
      <Panel flush style={[styles.card, fit]}>
        <View aria-hidden style={[styles.week, styles.head]}>
          {weeks[0].map((_, column) => (
            <Copy
              key={column}
              variant="micro"
              tone="muted"
              align="center"
              style={layout.fill}
            >
              {format.shortWeekday((firstWeekday + column) % 7)}
            </Copy>
          ))}
        </View>
        {weeks.map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map((date, column) => (
              <View key={column} style={layout.fill}>
                {date && renderDay(date)}
              </View>
            ))}
          </View>
        ))}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10, gap: 2 },
  week: { flexDirection: 'row' },
  head: { paddingVertical: 4 },
});
