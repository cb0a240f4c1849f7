import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  PRAYERS,
  TRACKED_PRAYERS,
} from '../../../libs/common/constants/prayers';
import type { DateKey } from '../../../libs/common/types/time';
import { Copy, Icon, Panel, PRAYER_ICONS, Tap } from '../../../libs/components';
import { spokenLabel } from '../../../libs/localization/spokenLabel';
import { useWording } from '../../../libs/localization/WordingScope';
import { GUTTER, layout } from '../../../libs/styles/metrics';
import { STANDINGS } from '../../sections/marks/standings';
import { useDayMarks } from '../../sections/marks/useDayMarks';

export function MarkedDay({
  date,
  onPress,
}: {
  date: DateKey;
  onPress(): void;
}): ReactNode {
  const { t, format } = useWording();
  const standingOf = useDayMarks(date);
  // Only what was marked is spoken: nothing is named as missing.
  const spoken = TRACKED_PRAYERS.flatMap(prayer => {
    const { status } = STANDINGS[standingOf(prayer)];
    return status ? [`${t(`prayers.${prayer}`)}: ${t(`marks.${status}`)}`] : [];
  });

  return (
    <Panel flush>
      <Tap
        aria-label={spokenLabel([format.fullDate(date), ...spoken])}
        onPress={onPress}
        style={styles.day}
      >
        <View style={layout.spread}>
          <Copy variant="label" style={layout.shrink}>
            {format.fullDate(date)}
          </Copy>
          {STANDINGS[standingOf('tahajjud')].status === 'prayed' && (
            <View style={layout.tightRow}>
              <Icon name={PRAYER_ICONS.tahajjud} size={16} />
              <Copy variant="micro" tone="accent">
                {t('prayers.tahajjud')}
              </Copy>
            </View>
          )}
        </View>
        <View style={styles.dots}>
          {PRAYERS.map(prayer => {
            const { icon, tone } = STANDINGS[standingOf(prayer)];
            return (
              <View key={prayer} style={[layout.fill, layout.centre]}>
                <Icon name={icon} tone={tone} />
                <Copy variant="micro" tone="muted" align="center">
                  {t(`prayers.${prayer}`)}
                </Copy>
              </View>
            );
          })}
        </View>
      </Tap>
    </Panel>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: GUTTER, paddingVertical: 14, gap: 10 },
  dots: { flexDirection: 'row', marginHorizontal: -10 },
});
