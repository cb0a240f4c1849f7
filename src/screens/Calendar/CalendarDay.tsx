import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarDate, DateKey } from '../../../libs/common/types/time';
import { Copy, DayNumber, Icon } from '../../../libs/components';
import { occasionOn } from '../../../libs/core/rules/occasions';
import { spokenLabel } from '../../../libs/localization/spokenLabel';
import { useWording } from '../../../libs/localization/WordingScope';
import { layout, RADII } from '../../../libs/styles/metrics';
import { usePalette } from '../../../libs/styles/PaletteScope';

interface Props {
  date: DateKey;
  hijri: CalendarDate;
  isToday: boolean;
}

export function CalendarDay({ date, hijri, isToday }: Props): ReactNode {
  const { t, format } = useWording();
  const { hero, goldTint, tint } = usePalette();
  const occasion = occasionOn(hijri);
  const spoken = [
    isToday && t('dates.today'),
    format.fullDate(date),
    format.hijriDate(hijri),
    occasion && t(`calendar.occasions.${occasion}`),
  ];
  return (
    <View
      accessible
      role="group"
      aria-label={spokenLabel(spoken)}
      style={[
        layout.centre,
        styles.day,
        hijri.day === 1 && { backgroundColor: tint },
        occasion && { backgroundColor: goldTint },
        isToday && { backgroundColor: hero },
      ]}
    >
      <DayNumber date={date} tone={isToday ? 'onHero' : 'text'} />
      <Copy variant="micro" tone={isToday ? 'onHero' : 'accent'}>
        {format.number(hijri.day)}
      </Copy>
      {occasion && (
        <View style={styles.star}>
          <Icon
            name="star-four-points"
            size={10}
            tone={isToday ? 'onHero' : 'gold'}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { minHeight: 48, marginHorizontal: 1, borderRadius: RADII.field },
  star: { position: 'absolute', top: 4, end: 4 },
});
