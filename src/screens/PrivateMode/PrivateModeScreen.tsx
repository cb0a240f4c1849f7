import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PERIODS } from '../../../libs/common/records/catalogue';
import type { PeriodRange } from '../../../libs/common/records/journal';
import {
  dateOfMoment,
  minuteOfMoment,
  momentInZone,
} from '../../../libs/common/time/wallMoments';
import {
  Await,
  Button,
  ListRow,
  Note,
  Page,
  RowGroup,
  SwitchRow,
} from '../../../libs/components';
import { useNow } from '../../../libs/core/hooks/useNow';
import { openPeriod, type PeriodDraft } from '../../../libs/core/rules/periods';
import { useWording } from '../../../libs/localization/WordingScope';
import { deletePeriod, savePeriod } from '../../../libs/redux/actions/journal';
import { useRecord } from '../../../libs/redux/hooks/useRecords';
import {
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux/hooks/useStore';
import { selectPlace } from '../../../libs/redux/selectors/times';
import { RangeSheet } from './RangeSheet';

function Ranges({ ranges }: { ranges: PeriodRange[] }): ReactNode {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const { tz } = useAppSelector(selectPlace);
  const now = useNow(instant => momentInZone(instant, tz));
  const [editing, setEditing] = useState<PeriodDraft | 'new'>();
  const open = openPeriod(ranges);

  function toggle(): void {
    if (!open) {
      dispatch(savePeriod({ start: now, end: null }));
    } else if (open.start < now) {
      dispatch(savePeriod({ ...open, end: now }));
    } else if (open.start === now) {
      // On and off within a minute was a slip of the thumb.
      dispatch(deletePeriod(open.id));
    } else {
      setEditing({ ...open, end: now });
    }
  }

  function renderRange(range: PeriodRange): ReactNode {
    const from = format.date(dateOfMoment(range.start));
    const title = range.end
      ? t('dates.dateRange', { from, to: format.date(dateOfMoment(range.end)) })
      : t('private.since', { from });
    return (
      <ListRow
        key={range.id}
        title={title}
        caption={format.line(
          ...(['start', 'end'] as const).map(
            end =>
              range[end] &&
              `${t(`private.${end}`)} ${format.clockAtMinute(
                minuteOfMoment(range[end]),
              )}`,
          ),
        )}
        onPress={() => setEditing(range)}
      />
    );
  }

  return (
    <>
      <RowGroup footnote={t('private.explanation')}>
        <SwitchRow
          icon="flower-tulip-outline"
          title={t('private.switch')}
          value={!!open}
          onChange={toggle}
        />
      </RowGroup>
      <Note icon="shield-lock-outline" text={t('private.discretion')} />
      {ranges.length > 0 && (
        <RowGroup heading={t('private.ranges')}>
          {ranges.map(renderRange).reverse()}
        </RowGroup>
      )}
      <Button
        kind="tonal"
        icon="plus"
        label={t('private.addPast')}
        onPress={() => setEditing('new')}
      />
      {editing && (
        <RangeSheet
          range={editing === 'new' ? undefined : editing}
          now={now}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}

export function PrivateModeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('private.title')}>
      <Await loaded={useRecord(PERIODS)}>
        {ranges => <Ranges ranges={ranges} />}
      </Await>
    </Page>
  );
}
