import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateKey } from '../../../libs/common/types/time';
import { Copy, DayNumber, Icon, Tap } from '../../../libs/components';
import { RAMADAN } from '../../../libs/core/rules/hijri';
import type { ShownFast } from '../../../libs/core/rules/makeUpBalance';
import { spokenLabel } from '../../../libs/localization/spokenLabel';
import { useWording } from '../../../libs/localization/WordingScope';
import { useAppSelector } from '../../../libs/redux/hooks/useStore';
import { selectHijri } from '../../../libs/redux/selectors/times';
import { layout, RADII } from '../../../libs/styles/metrics';
import { solidOf } from '../../../libs/styles/palettes';
import { usePalette } from '../../../libs/styles/PaletteScope';
import { FAST_LOOKS, STATUS_ICONS } from './fastLooks';

interface Props {
  date: DateKey;
  fast?: ShownFast;
  isToday: boolean;
  onPress(): void;
}

export function FastDay({ date, fast, isToday, onPress }: Props): ReactNode {
  const { t, format } = useWording();
  const palette = usePalette();
  const hijri = useAppSelector(selectHijri).dateOf(date);
  const kept = fast?.status === 'kept';
  const look = fast && FAST_LOOKS[fast.type];
  const season = hijri.month === RAMADAN ? 'goldTint' : 'card';
  const solid = kept && look && solidOf(look.hue);
  const ground = palette[solid ? solid.ground : season];
  const spoken = [
    isToday && t('dates.today'),
    format.fullDate(date),
    format.hijriDate(hijri),
    fast && t(`fasting.types.${fast.type}`),
    fast && t(`fasting.statuses.${fast.status}`),
  ];

  return (
    <Tap aria-label={spokenLabel(spoken)} onPress={onPress} style={layout.grow}>
      <View
        style={[
          layout.centre,
          styles.day,
          {
            backgroundColor: ground,
            borderColor: isToday ? palette.text : ground,
          },
        ]}
      >
        <DayNumber date={date} tone={solid ? solid.ink : 'text'} />
        {fast && look ? (
          <View style={styles.signs}>
            <Icon
              name={kept ? look.shape : `${look.shape}-outline`}
              size={12}
              tone={solid ? solid.ink : look.hue}
            />
            {fast.status !== 'kept' && (
              <Icon
                name={STATUS_ICONS[fast.status]}
                size={12}
                tone={look.hue}
              />
            )}
          </View>
        ) : (
          <Copy variant="micro" tone="muted">
            {format.number(hijri.day)}
          </Copy>
        )}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  day: {
    flexGrow: 1,
    minHeight: 48,
    marginHorizontal: 1,
    borderWidth: 1.5,
    borderRadius: RADII.field,
  },
  signs: { flexDirection: 'row', paddingVertical: 1.5 },
});
