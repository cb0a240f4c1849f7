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
import { spokenLabel } from '../../../libs/localization/spokenLabel';
import { useWording } from '../../../libs/localization/WordingScope';
import { useAppSelector } from '../../../libs/redux/hooks/useStore';
import { selectTimetable } from '../../../libs/redux/selectors/times';
import { layout, MIN_TARGET } from '../../../libs/styles/metrics';
import { STANDINGS } from '../../sections/marks/standings';
import { CheckCircle } from './CheckCircle';
import { tileTime, type Tile } from './tileTime';

interface Props {
  tile: Tile;
  current: boolean;
  /** Absent for a time that takes no mark. */
  standing?: PrayerStanding;
  /** With the page's whole width, the name and the time share a line. */
  wide: boolean;
  onOpen(): void;
}

export function PrayerTile({
  tile,
  current,
  standing,
  wide,
  onOpen,
}: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const timetable = useAppSelector(selectTimetable);
  const { date, name } = tile;
  const title = t(`prayers.${name}`);
  const time = tileTime(tile, timetable, wording);
  const estimated = name !== 'tahajjud' && timetable.on(date)[name].estimated;
  const excused =
    standing && STANDINGS[standing].status === 'excused' && t('marks.excused');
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
        aria-label={spokenLabel(spoken)}
        onPress={onOpen}
        style={[styles.time, !standing && styles.unmarkable]}
      >
        <IconBadge
          icon={PRAYER_ICONS[name]}
          hue={current ? 'onHero' : 'accent'}
        />
        <View style={layout.fill}>
          <View style={wide && layout.spread}>
            <Copy variant={wide ? 'label' : 'small'} tone={faint}>
              {estimated ? `${title} *` : title}
            </Copy>
            <Copy variant="strong" tone={strong} style={layout.shrink}>
              {time}
            </Copy>
          </View>
          {excused && (
            <Copy variant="caption" tone={faint}>
              {excused}
            </Copy>
          )}
        </View>
      </Tap>
      {standing && name !== 'sunrise' && (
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
  unmarkable: { paddingEnd: MIN_TARGET },
});
