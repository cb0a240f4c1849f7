import { useState, type ReactNode } from 'react';
import { DAY_TIMES } from '../../../libs/common/constants/prayers';
import { dateInZone } from '../../../libs/common/time/zones';
import { Section } from '../../../libs/components';
import { prayerSpan } from '../../../libs/core/rules/prayerDay';
import { useWording } from '../../../libs/localization/WordingScope';
import { useAppSelector } from '../../../libs/redux/hooks/useStore';
import { useCurrentDay, useToday } from '../../../libs/redux/hooks/useTimes';
import { selectTimetable } from '../../../libs/redux/selectors/times';
import { PrayerSheet } from './PrayerSheet';
import { PrayerTiles } from './PrayerTiles';
import type { Tile, TileName } from './tileTime';

const WHOLE_DAY: TileName[] = [...DAY_TIMES, 'tahajjud'];
const NIGHT = ['maghrib', 'isha', 'tahajjud'] as const;

export function PrayerBoard(): ReactNode {
  const { t, format } = useWording();
  const timetable = useAppSelector(selectTimetable);
  const today = useToday();
  const currentDay = useCurrentDay();
  const [opened, setOpened] = useState<Tile>();

  const beforeFajr = currentDay < today;
  const date = beforeFajr ? today : currentDay;
  const lastNight = NIGHT.filter(
    name =>
      beforeFajr &&
      dateInZone(prayerSpan(timetable, currentDay, name).end, timetable.tz) ===
        today,
  );
  const times = timetable.on(date);
  const ishaRule = times.isha.basis.rule;
  const footnotes = [
    DAY_TIMES.some(name => times[name].estimated) &&
      t('today.estimatedFootnote'),
    ishaRule.kind === 'afterMaghrib' &&
      ishaRule.ramadan &&
      t('basis.ramadanIsha', { duration: format.duration(ishaRule.minutes) }),
  ];

  return (
    <>
      {beforeFajr && (
        <Section
          heading={t('today.nightOf', { date: format.dayOfYear(currentDay) })}
        >
          <PrayerTiles date={currentDay} names={lastNight} onOpen={setOpened} />
        </Section>
      )}
      <Section
        heading={beforeFajr ? format.dayOfYear(date) : undefined}
        footnote={footnotes.filter(Boolean).join('\n') || undefined}
      >
        <PrayerTiles
          date={date}
          names={WHOLE_DAY}
          unmarkable={lastNight}
          onOpen={setOpened}
        />
      </Section>
      {opened && (
        <PrayerSheet {...opened} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}
