import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { addMonths, yearOf } from '../../../libs/common/time/dates';
import type { MonthKey } from '../../../libs/common/types/time';
import { Copy, Pager, Panel, Tap } from '../../../libs/components';
import type { ShownFasts } from '../../../libs/core/rules/makeUpBalance';
import { useWording } from '../../../libs/localization/WordingScope';
import { MiniMonth } from './MiniMonth';

interface Props {
  /** Any month of the year to show. */
  month: MonthKey;
  fasts: ShownFasts;
  onMove(month: MonthKey): void;
  onOpen(month: MonthKey): void;
}

export function YearGrid({ month, fasts, onMove, onOpen }: Props): ReactNode {
  const { t, format } = useWording();
  const year = yearOf(month);
  const months = Array.from({ length: 12 }, (_, index) =>
    addMonths(`${year}-01`, index),
  );
  return (
    <>
      <Pager
        title={format.number(year)}
        previousLabel={t('dates.previousYear')}
        nextLabel={t('dates.nextYear')}
        onStep={direction => onMove(addMonths(month, 12 * direction))}
      />
      <Panel flush style={styles.year}>
        {months.map(each => (
          <Tap
            key={each}
            aria-label={format.month(each)}
            onPress={() => onOpen(each)}
            style={styles.month}
          >
            <Copy variant="fixed">{format.shortMonth(each)}</Copy>
            <View aria-hidden style={styles.days}>
              <MiniMonth month={each} fasts={fasts} />
            </View>
          </Tap>
        ))}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  year: { flexDirection: 'row', flexWrap: 'wrap', padding: 10 },
  month: { width: '33.3%', paddingHorizontal: 8, paddingVertical: 4, gap: 2 },
  days: { aspectRatio: 7 / 6 },
});
