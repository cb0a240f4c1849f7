import { PLAN_IDS } from '../../libs/common/constants/app';
import { DAY_MS } from '../../libs/common/constants/durations';
import { timestamp } from '../../libs/common/time/timestamps';
import type { Billing, Ownership } from '../../libs/core/ports/Billing';
import type { Clock } from '../../libs/core/ports/Clock';
import { pretendPhone } from '../pretendPhone';

const SAMPLE_PRODUCTS = [
  { productId: PLAN_IDS.monthly, price: '$1.99' },
  { productId: PLAN_IDS.yearly, price: '$14.99' },
];

function reachStore() {
  const { purchase, premium } = pretendPhone.get();
  if (purchase === 'store unreachable') {
    throw new Error('The pretend store is unreachable');
  }
  return { purchase, premium, products: SAMPLE_PRODUCTS };
}

export function pretendBilling(clock: Clock): Billing {
  async function entitlement(): Promise<Ownership> {
    const { premium } = reachStore();
    const active = premium === 'active';
    return premium === 'none'
      ? { premium: false }
      : {
          premium: active,
          productId: PLAN_IDS.yearly,
          expiresAt: timestamp(clock.now() + (active ? 365 : -1) * DAY_MS),
        };
  }

  return {
    entitlement,
    restore: entitlement,
    products: async () => reachStore().products,
    async buy() {
      const { purchase } = reachStore();
      if (purchase === 'purchased') {
        pretendPhone.set({ premium: 'active' });
      }
      return purchase;
    },
  };
}
