import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PLAN_IDS } from '../../../libs/common/constants/app';
import {
  Await,
  Button,
  ChoiceRow,
  Note,
  RowGroup,
} from '../../../libs/components';
import { useLoaded } from '../../../libs/core/hooks/useLoaded';
import { useServices } from '../../../libs/core/hooks/useServices';
import { useTask } from '../../../libs/core/hooks/useTask';
import type { Billing } from '../../../libs/core/ports/Billing';
import { buyPremium } from '../../../libs/redux/actions/premium';
import { useAppDispatch } from '../../../libs/redux/hooks/useStore';

type Plan = keyof typeof PLAN_IDS;

async function plansOnSale(
  billing: Billing,
): Promise<{ plan: Plan; price: string }[]> {
  const products = await billing.products();
  const plans = (Object.keys(PLAN_IDS) as Plan[]).flatMap(plan =>
    products
      .filter(({ productId }) => productId === PLAN_IDS[plan])
      .map(({ price }) => ({ plan, price })),
  );
  if (plans.length === 0) {
    throw new Error('The store offers no plan');
  }
  return plans;
}

export function Plans(): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const dispatch = useAppDispatch();
  const onSale = useLoaded(useCallback(() => plansOnSale(billing), [billing]));
  const [chosen, setChosen] = useState(0);
  const buying = useTask((plan: Plan) => dispatch(buyPremium(PLAN_IDS[plan])));

  return (
    <Await
      loaded={onSale}
      failure={{ title: t('premium.noPlans'), body: t('premium.storeFailed') }}
    >
      {plans => (
        <>
          <RowGroup heading={t('premium.choosePlan')}>
            {plans.map(({ plan, price }, index) => (
              <ChoiceRow
                key={plan}
                title={t(`premium.plans.${plan}.name`)}
                value={t(`premium.plans.${plan}.price`, { price })}
                selected={index === chosen}
                onSelect={() => setChosen(index)}
              />
            ))}
          </RowGroup>
          <Button
            label={t('premium.buy')}
            busy={buying.running}
            onPress={() => buying.run(plans[chosen].plan)}
          />
          {buying.failed && (
            <Note kind="failure" text={t('premium.storeFailed')} />
          )}
          {buying.result === 'pending' && (
            <Note
              kind="done"
              icon="timer-sand"
              text={t('premium.outcomes.pending')}
            />
          )}
        </>
      )}
    </Await>
  );
}
