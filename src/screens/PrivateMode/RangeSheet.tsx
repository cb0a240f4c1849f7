import { useState, type ReactNode } from 'react';
import {
  dateOfMoment,
  minuteOfMoment,
  momentInZone,
  wallMoment,
} from '../../../libs/common/time/wallMoments';
import { instantInZone } from '../../../libs/common/time/zones';
import type { DateKey, WallMoment } from '../../../libs/common/types/time';
import {
  Button,
  Deletable,
  FaultText,
  ListRow,
  RowGroup,
  Sheet,
  SwitchRow,
} from '../../../libs/components';
import {
  periodFault,
  type PeriodDraft,
} from '../../../libs/core/rules/periods';
import { useWording } from '../../../libs/localization/WordingScope';
import { deletePeriod, savePeriod } from '../../../libs/redux/actions/journal';
import {
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux/hooks/useStore';
import { useCurrentDay } from '../../../libs/redux/hooks/useTimes';
import { selectTimetable } from '../../../libs/redux/selectors/times';
import { LAST_MINUTE, MomentPicker } from './MomentPicker';

type End = 'start' | 'end';

interface Props {
  /** Absent for a new one. */
  range?: PeriodDraft;
  now: WallMoment;
  onClose(): void;
}

export function RangeSheet({ range, now, onClose }: Props): ReactNode {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const timetable = useAppSelector(selectTimetable);
  const currentDay = useCurrentDay();
  const [openedAt] = useState(now);
  // Dates without a time mean whole days.
  const usualOn: Record<End, (date: DateKey) => WallMoment> = {
    start: date =>
      momentInZone(
        Math.max(
          timetable.on(date).fajr.at,
          instantInZone(date, 0, timetable.tz),
        ),
        timetable.tz,
      ),
    end: date =>
      date < dateOfMoment(openedAt) ? wallMoment(date, LAST_MINUTE) : openedAt,
  };
  const [draft, setDraft] = useState<PeriodDraft>(
    range ?? { start: usualOn.start(currentDay), end: openedAt },
  );
  const [picking, setPicking] = useState<End>();
  const fault = periodFault(draft, now);
  const { id } = draft;

  if (picking) {
    const back = (): void => setPicking(undefined);
    return (
      <Sheet title={t(`private.${picking}`)} onClose={back}>
        <MomentPicker
          moment={draft[picking] ?? now}
          now={now}
          usualOn={usualOn[picking]}
          onChange={moment => setDraft({ ...draft, [picking]: moment })}
        />
        <Button label={t('actions.done')} onPress={back} />
      </Sheet>
    );
  }

  const renderEnd = (end: End, moment: WallMoment): ReactNode => (
    <ListRow
      title={t(`private.${end}`)}
      value={format.line(
        format.date(dateOfMoment(moment)),
        format.clockAtMinute(minuteOfMoment(moment)),
      )}
      onPress={() => setPicking(end)}
    />
  );

  return (
    <Sheet title={t(id ? 'private.edit' : 'private.addPast')} onClose={onClose}>
      <Deletable
        question={t('private.deleteQuestion')}
        onDelete={
          id ? () => dispatch(deletePeriod(id)).then(onClose) : undefined
        }
      >
        <RowGroup>
          {renderEnd('start', draft.start)}
          {draft.end !== null && renderEnd('end', draft.end)}
          <SwitchRow
            title={t('private.ongoing')}
            value={draft.end === null}
            onChange={ongoing =>
              setDraft({
                ...draft,
                end: ongoing ? null : range?.end ?? openedAt,
              })
            }
          />
        </RowGroup>
        {fault && <FaultText>{t(`private.fault.${fault}`)}</FaultText>}
        <Button
          label={t('actions.save')}
          disabled={!!fault}
          onPress={() => dispatch(savePeriod(draft)).then(onClose)}
        />
      </Deletable>
    </Sheet>
  );
}
