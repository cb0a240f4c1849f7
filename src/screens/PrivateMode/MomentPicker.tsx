import { useState, type ReactNode } from 'react';
import {
  dateOfMoment,
  minuteOfMoment,
  wallMoment,
} from '../../../libs/common/time/wallMoments';
import type { DateKey, WallMoment } from '../../../libs/common/types/time';
import { RowGroup, SliderRow } from '../../../libs/components';
import { useWording } from '../../../libs/localization/WordingScope';
import { DayPicker } from '../../sections/DayPicker';

const STEP_MINUTES = 5;
export const LAST_MINUTE = 24 * 60 - STEP_MINUTES;

interface Props {
  moment: WallMoment;
  now: WallMoment;
  /** A day's moment for as long as the user has chosen no time. */
  usualOn(date: DateKey): WallMoment;
  onChange(moment: WallMoment): void;
}

export function MomentPicker({
  moment,
  now,
  usualOn,
  onChange,
}: Props): ReactNode {
  const { t, format } = useWording();
  const date = dateOfMoment(moment);
  const minute = minuteOfMoment(moment);
  const [timeChosen, setTimeChosen] = useState(moment !== usualOn(date));

  return (
    <>
      <DayPicker
        selected={date}
        latest={dateOfMoment(now)}
        onPick={day =>
          onChange(timeChosen ? wallMoment(day, minute) : usualOn(day))
        }
      />
      <RowGroup>
        <SliderRow
          label={t('private.timeOfDay')}
          value={minute}
          range={{ min: 0, max: LAST_MINUTE }}
          step={STEP_MINUTES}
          describe={format.clockAtMinute}
          onChange={picked => {
            setTimeChosen(true);
            onChange(wallMoment(date, picked));
          }}
        />
      </RowGroup>
    </>
  );
}
