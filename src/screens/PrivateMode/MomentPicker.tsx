import type { ReactNode } from 'react';
import {
  dateOfMoment,
  minuteOfMoment,
  wallMoment,
} from '../../../libs/common/time/wallMoments';
import type { WallMoment } from '../../../libs/common/types/time';
import { RowGroup, SliderRow } from '../../../libs/components';
import { useWording } from '../../../libs/localization/WordingScope';
import { DayPicker } from '../../sections/DayPicker';

const STEP_MINUTES = 5;

interface Props {
  moment: WallMoment;
  now: WallMoment;
  onChange(moment: WallMoment): void;
}

export function MomentPicker({ moment, now, onChange }: Props): ReactNode {
  const { t, format } = useWording();
  const date = dateOfMoment(moment);
  const minute = minuteOfMoment(moment);
  return (
    <>
      <DayPicker
        selected={date}
        latest={dateOfMoment(now)}
        onPick={day => onChange(wallMoment(day, minute))}
      />
      <RowGroup>
        <SliderRow
          label={t('private.timeOfDay')}
          value={minute}
          range={{ min: 0, max: 24 * 60 - STEP_MINUTES }}
          step={STEP_MINUTES}
          describe={format.clockAtMinute}
          onChange={picked => onChange(wallMoment(date, picked))}
        />
      </RowGroup>
    </>
  );
}
