import type { ReactNode } from 'react';
import { ADHAN } from '../../../libs/common/records/catalogue';
import { dateInZone } from '../../../libs/common/time/zones';
import { Button, Note } from '../../../libs/components';
import { useNow } from '../../../libs/core/hooks/useNow';
import { useWording } from '../../../libs/localization/WordingScope';
import { testAdhan } from '../../../libs/redux/alerts/alertActions';
import {
  useAppDispatch,
  useAppSelector,
  useSetting,
} from '../../../libs/redux/hooks/useStore';
import { selectAlertTroubles } from '../../../libs/redux/selectors/alerts';
import { selectPlace } from '../../../libs/redux/selectors/times';
import { AlertTrouble } from '../../sections/AlertTrouble';

/** Whether the adhan will sound, until when, and what stands in its way. */
export function AdhanStatus(): ReactNode {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const { tz } = useAppSelector(selectPlace);
  const troubles = useAppSelector(selectAlertTroubles);
  const { alertsUntil, testAlertAt = 0 } = useAppSelector(
    state => state.status,
  );
  const audible = Object.values(useSetting(ADHAN)).some(
    ({ mode }) => mode === 'voice',
  );
  const testing = useNow(now => now < testAlertAt);
  const clear = troubles.length === 0;

  return (
    <>
      {troubles.map(trouble => (
        <AlertTrouble key={trouble} trouble={trouble} />
      ))}
      {clear && alertsUntil === null && (
        <Note icon="bell-off-outline" text={t('adhan.noneScheduled')} />
      )}
      {!!alertsUntil && !troubles.includes('permission') && (
        <>
          <Note
            icon="bell-check-outline"
            text={t(clear && audible ? 'adhan.willSound' : 'adhan.scheduled', {
              date: format.dayOfYear(dateInZone(alertsUntil, tz)),
            })}
          />
          <Button
            kind="tonal"
            icon="bell-ring-outline"
            label={t('adhan.test')}
            busy={testing}
            onPress={() => dispatch(testAdhan())}
          />
          {testing && <Note kind="done" text={t('adhan.testComing')} />}
        </>
      )}
    </>
  );
}
