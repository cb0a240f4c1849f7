import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SECOND_MS } from '../../../../libs/common/constants/durations';
import { DAY_TIMES } from '../../../../libs/common/constants/prayers';
import { Copy, Countdown, Panel } from '../../../../libs/components';
import { useWording } from '../../../../libs/localization/WordingScope';
import { useNextPrayer } from '../../../../libs/redux/hooks/useNextPrayer';
import { useAppSelector } from '../../../../libs/redux/hooks/useStore';
import { selectTheme } from '../../../../libs/redux/selectors/appearance';
import {
  selectHijri,
  selectPlace,
  selectTimetable,
} from '../../../../libs/redux/selectors/times';
import {
  prayerDay,
  prayersSnapshot,
} from '../../../../libs/redux/widgets/prayersSnapshot';
import { layout } from '../../../../libs/styles/metrics';
import { usePalette } from '../../../../libs/styles/PaletteScope';

export function PrayerPreview(): ReactNode {
  const wording = useWording();
  const { card, veil } = usePalette();
  const { prayer, date } = useNextPrayer();
  const day = prayerDay(
    date,
    useAppSelector(selectTimetable),
    useAppSelector(selectHijri),
    wording,
  );
  const { place, labels } = prayersSnapshot(
    [day],
    useAppSelector(selectPlace),
    wording,
    useAppSelector(selectTheme),
  );
  const next = DAY_TIMES.indexOf(prayer);

  function renderTime(label: string, slot: number): ReactNode {
    const tone = slot === next ? 'accent' : 'onHero';
    return (
      <View
        key={label}
        style={[
          layout.centre,
          styles.time,
          { backgroundColor: slot === next ? card : veil },
        ]}
      >
        <Copy variant="columnHead" tone={tone} numberOfLines={1}>
          {label}
        </Copy>
        <Copy variant="cell" tone={tone}>
          {day.clocks[slot]}
        </Copy>
      </View>
    );
  }

  return (
    <Panel ground="hero" style={layout.wrap}>
      <View style={styles.next}>
        <Copy variant="micro" tone="onHero">
          {place}
        </Copy>
        <View>
          <Copy variant="fixed" tone="onHero">
            {labels[next]}
          </Copy>
          <Copy variant="title" tone="onHero">
            {day.clocks[next]}
          </Copy>
          <Countdown
            until={day.instants[next] * SECOND_MS}
            variant="fixed"
            tone="onHero"
          />
        </View>
        <Copy variant="micro" tone="onHero">
          {day.hijri}
        </Copy>
      </View>
      <View style={styles.times}>{labels.map(renderTime)}</View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  next: { flexGrow: 1, justifyContent: 'space-between' },
  times: {
    flexGrow: 1,
    flexBasis: 170,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 4,
  },
  time: { flexGrow: 1, flexBasis: '40%', paddingVertical: 5, borderRadius: 8 },
});
