import type { ReactNode } from 'react';
import { Copy, Panel, Section, Sheet } from '../../../libs/components';
import { useWording } from '../../../libs/localization/WordingScope';
import { useAppSelector } from '../../../libs/redux/hooks/useStore';
import {
  selectCalculation,
  selectTimetable,
} from '../../../libs/redux/selectors/times';
import { MarkChoice } from '../../sections/marks/MarkChoice';
import { explainTime } from './explainTime';
import { tileTime, type Tile } from './tileTime';

export function PrayerSheet({
  date,
  name,
  onClose,
}: Tile & { onClose(): void }): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  const timetable = useAppSelector(selectTimetable);
  const calculation = useAppSelector(selectCalculation);
  const reasons =
    name === 'tahajjud'
      ? [t('basis.tahajjud')]
      : explainTime(name, timetable.on(date)[name], calculation, wording);

  return (
    <Sheet
      title={format.line(
        t(`prayers.${name}`),
        tileTime({ date, name }, timetable, wording),
      )}
      subtitle={format.fullDate(date)}
      onClose={onClose}
    >
      {name !== 'sunrise' && (
        <Panel>
          <MarkChoice
            date={date}
            prayer={name}
            onChosen={onClose}
            onLeave={onClose}
          />
        </Panel>
      )}
      <Section heading={t('basis.heading')}>
        <Panel>
          {reasons.map(reason => (
            <Copy key={reason}>{reason}</Copy>
          ))}
        </Panel>
      </Section>
    </Sheet>
  );
}
