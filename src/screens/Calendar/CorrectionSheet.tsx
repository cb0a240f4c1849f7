import { useState, type ReactNode } from 'react';
import { HIJRI } from '../../../libs/common/records/catalogue';
import { addDays } from '../../../libs/common/time/dates';
import type { DateKey } from '../../../libs/common/types/time';
import { ChoiceRow, Pager, RowGroup, Sheet } from '../../../libs/components';
import {
  addHijriMonths,
  correctMonth,
  monthShift,
  possibleShifts,
} from '../../../libs/core/rules/hijri';
import { useWording } from '../../../libs/localization/WordingScope';
import { changeRecord } from '../../../libs/redux/actions/records';
import {
  useAppDispatch,
  useAppSelector,
  useSetting,
} from '../../../libs/redux/hooks/useStore';
import { selectHijri } from '../../../libs/redux/selectors/times';

/** In a month's last days, it is the coming month whose start is being announced. */
const LOOK_AHEAD_DAYS = 4;

export function CorrectionSheet({
  today,
  onClose,
}: {
  today: DateKey;
  onClose(): void;
}): ReactNode {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const calendar = useAppSelector(selectHijri);
  const corrections = useSetting(HIJRI);
  const [shown, setShown] = useState(() =>
    addHijriMonths(calendar.dateOf(addDays(today, LOOK_AHEAD_DAYS)), 0),
  );
  const { year, month } = shown;
  const current = monthShift(calendar, year, month);

  const describe = (shift: number): string =>
    shift === 0
      ? t('calendar.asCalculated')
      : t(shift < 0 ? 'calendar.daysEarlier' : 'calendar.daysLater', {
          count: Math.abs(shift),
        });

  return (
    <Sheet title={t('calendar.correct')} onClose={onClose}>
      <Pager
        title={format.hijriMonths([shown])}
        previousLabel={t('dates.previousMonth')}
        nextLabel={t('dates.nextMonth')}
        onStep={direction => setShown(addHijriMonths(shown, direction))}
      />
      <RowGroup
        heading={t('calendar.firstDay')}
        footnote={t('calendar.carriesForward')}
      >
        {possibleShifts(corrections, year, month).map(shift => (
          <ChoiceRow
            key={shift}
            title={format.dayOfYear(
              addDays(calendar.monthStart(year, month), shift - current),
            )}
            caption={describe(shift)}
            selected={shift === current}
            onSelect={() =>
              dispatch(
                changeRecord(HIJRI, made =>
                  correctMonth(made, year, month, shift),
                ),
              )
            }
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
