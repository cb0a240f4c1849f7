import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Copy,
  IconBadge,
  Panel,
  PRAYER_ICONS,
  Tap,
} from '../../../libs/components';
import type { PrayerStanding } from '../../../libs/core/rules/excused';
import { useWording } from '../../../libs/localization/WordingScope';
import { useAppSelector } from '../../../libs/redux/hooks/useStore';
import { selectTimetable } from '../../../libs/redux/selectors/times';
import { layout } from '../../../libs/styles/metrics';
import { isExcused } from '../../sections/marks/standings';
import { CheckCircle } from './CheckCircle';
import { tileTime, type Tile } from './tileTime';

interface Props {
  tile: Tile;
  current: boolean;
  standing: PrayerStanding;
  onOpen(): void;
}

export function PrayerTile({
  tile,
  current,
  standing,
  onOpen,
}: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const timetable = useAppSelector(selectTimetable);
  const { date, name } = tile;
  const title = t(`prayers.${name}`);
  const time = tileTime(tile, timetable, wording);
  const estimated = name !== 'tahajjud' && timetable.on(date)[name].estimated;
  const excused = isExcused(standing) && t('marks.excused');
  const spoken = [
    title,
    time,
    estimated && t('today.estimated'),
    current && t('today.now'),
    excused,
  ];
  const [strong, faint] = current
    ? (['onHero', 'onHero'] as const)
    : (['text', 'muted'] as const);

  return (
    <Panel flush ground={current ? 'hero' : 'card'} style={styles.tile}>
      <Tap
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={onOpen}
        style={styles.time}
      >
        <IconBadge
          icon={PRAYER_ICONS[name]}
          hue={current ? 'onHero' : 'accent'}
        />
        <View style={layout.fill}>
          <Copy variant="small" tone={faint}>
            {estimated ? `${title} *` : title}
          </Copy>
          <Copy variant="strong" tone={strong}>
            {time}
          </Copy>
          {excused && (
            <Copy variant="caption" tone={faint}>
              {excused}
            </Copy>
          )}
        </View>
      </Tap>
      {name !== 'sunrise' && (
        <CheckCircle
          date={date}
          prayer={name}
          standing={standing}
          onHero={current}
          onLongPress={onOpen}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexDirection: 'row' },
  time: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 62,
    paddingStart: 11,
    paddingVertical: 6,
  },
});
