import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PREFERENCES } from '../../../libs/common/records/catalogue';
import { dateInZone } from '../../../libs/common/time/zones';
import {
  Await,
  Button,
  ListRow,
  Note,
  Page,
  RowGroup,
  SwitchRow,
} from '../../../libs/components';
import { useLoaded } from '../../../libs/core/hooks/useLoaded';
import { useServices } from '../../../libs/core/hooks/useServices';
import { useTask } from '../../../libs/core/hooks/useTask';
import { useWording } from '../../../libs/localization/WordingScope';
import { patchRecord } from '../../../libs/redux/actions/records';
import {
  useAppDispatch,
  useAppSelector,
  useSetting,
} from '../../../libs/redux/hooks/useStore';

function KeptReports(): ReactNode {
  const { t, format } = useWording();
  const { crashSink, sharing } = useServices();
  const tz = useAppSelector(state => state.phone.tz);
  const kept = useLoaded(useCallback(() => crashSink.reports(), [crashSink]));
  const share = useTask(sharing.shareText);
  return (
    <Await loaded={kept}>
      {reports =>
        reports.length === 0 ? (
          <Note icon="check-circle-outline" text={t('crashes.none')} />
        ) : (
          <>
            <RowGroup heading={t('crashes.kept')}>
              {reports.map(({ at, kind }) => (
                <ListRow
                  key={at}
                  title={format.date(dateInZone(Date.parse(at), tz))}
                  caption={kind}
                  value={format.clock(Date.parse(at), tz)}
                />
              ))}
            </RowGroup>
            <Button
              icon="share-variant-outline"
              label={t('actions.share')}
              onPress={() => share.run(JSON.stringify(reports, null, 2))}
            />
            {share.failed && (
              <Note kind="failure" text={t('states.didNotWork')} />
            )}
          </>
        )
      }
    </Await>
  );
}

export function CrashReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const { crashSink } = useServices();
  const dispatch = useAppDispatch();
  const { crashReports } = useSetting(PREFERENCES);
  const choose = useTask(async (on: boolean) => {
    await dispatch(patchRecord(PREFERENCES, { crashReports: on }));
    if (!on) {
      await crashSink.clear();
    }
  });
  return (
    <Page title={t('crashes.title')}>
      <RowGroup footnote={t('crashes.explanation')}>
        <SwitchRow
          icon="bug-outline"
          title={t('crashes.switch')}
          value={crashReports}
          onChange={choose.run}
        />
      </RowGroup>
      {choose.failed && <Note kind="failure" text={t('states.didNotWork')} />}
      {crashReports && <KeptReports />}
    </Page>
  );
}
