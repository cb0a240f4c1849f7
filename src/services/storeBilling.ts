import { PLAN_IDS } from '../../libs/common/constants/app';
import { timestamp } from '../../libs/common/time/timestamps';
import type {
  Billing,
  Ownership,
  PurchaseOutcome,
} from '../../libs/core/ports/Billing';
import type { Clock } from '../../libs/core/ports/Clock';
import type { Spec } from './native/NativeIbkarBilling';

const PRODUCT_IDS: string[] = Object.values(PLAN_IDS);

export function storeBilling(store: Spec, clock: Clock): Billing {
  async function entitlement(): Promise<Ownership> {
    const owned = (await store.owned()).find(({ productId }) =>
      PRODUCT_IDS.includes(productId),
    );
    if (!owned) {
      return { premium: false };
    }
    // In a billing grace period the store still lists a subscription whose date has passed.
    const { productId, expiresAt = 0 } = owned;
    return {
      premium: true,
      productId,
      expiresAt: expiresAt > clock.now() ? timestamp(expiresAt) : undefined,
    };
  }

  return {
    entitlement,
    products: () => store.products(PRODUCT_IDS),
    buy: async productId =>
      (await store.purchase(productId)) as PurchaseOutcome,
    restore: () => store.sync().then(entitlement),
  };
}
