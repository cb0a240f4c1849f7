import type { ReactNode } from 'react';
import { ENTITLEMENT } from '../../../libs/common/records/catalogue';
import { dateInZone } from '../../../libs/common/time/zones';
import {
  Button,
  ListRow,
  Note,
  Page,
  RowGroup,
} from '../../../libs/components';
import { useNow } from '../../../libs/core/hooks/useNow';
import { useTask } from '../../../libs/core/hooks/useTask';
import { hasPremium } from '../../../libs/core/rules/premium';
import { useWording } from '../../../libs/localization/WordingScope';
import { restorePremium } from '../../../libs/redux/actions/premium';
import {
  useAppDispatch,
  useAppSelector,
  useSetting,
} from '../../../libs/redux/hooks/useStore';
import { BrandHero } from '../../sections/BrandHero';
import { Plans } from './Plans';
import { Terms } from './Terms';

const BENEFITS = [
  { gate: 'entry', icon: 'calendar-edit' },
  { gate: 'fastingGoal', icon: 'flag-outline' },
  { gate: 'background', icon: 'image-outline' },
  { gate: 'tasbihWidget', icon: 'dots-circle' },
] as const;

export function PremiumScreen(): ReactNode {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const tz = useAppSelector(state => state.phone.tz);
  const entitlement = useSetting(ENTITLEMENT);
  const active = useNow(now => hasPremium(entitlement, now));
  const restoring = useTask(() => dispatch(restorePremium()));
  const expiresAt = entitlement?.expiresAt;
  const date = expiresAt && format.date(dateInZone(Date.parse(expiresAt), tz));

  return (
    <Page title={t('premium.title')}>
      <BrandHero
        headingLevel={2}
        title={t('premium.brand')}
        text={t('premium.promise')}
      />
      {active && (
        <Note
          kind="done"
          text={date ? t('premium.activeUntil', { date }) : t('premium.active')}
        />
      )}
      {!active && entitlement && <Note text={t('premium.expired')} />}
      <RowGroup>
        {BENEFITS.map(({ gate, icon }) => (
          <ListRow
            key={gate}
            icon={icon}
            title={t(`premium.benefits.${gate}`)}
          />
        ))}
      </RowGroup>
      {!active && <Plans />}
      <Button
        kind="plain"
        label={t('premium.restore')}
        busy={restoring.running}
        onPress={restoring.run}
      />
      {restoring.failed && (
        <Note kind="failure" text={t('premium.storeFailed')} />
      )}
      {restoring.result && (
        <Note kind="done" text={t(`premium.outcomes.${restoring.result}`)} />
      )}
      <Terms />
    </Page>
  );
}
