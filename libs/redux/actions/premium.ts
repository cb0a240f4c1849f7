import { ENTITLEMENT } from '../../common/records/catalogue';
import { timestamp } from '../../common/time/timestamps';
import type { Ownership, PurchaseOutcome } from '../../core/ports/Billing';
import type { Thunk } from '../types';
import { changeRecord } from './records';

/** Only an answer from the store changes the entitlement: every failure rejects before this. */
const keep = (ownership: Ownership): Thunk =>
  changeRecord(ENTITLEMENT, (known, now) =>
    known || ownership.productId
      ? { ...ownership, checkedAt: timestamp(now) }
      : known,
  );

export function refreshEntitlement(): Thunk {
  return async (dispatch, _getState, { billing }) =>
    dispatch(keep(await billing.entitlement()));
}

export function buyPremium(productId: string): Thunk<PurchaseOutcome> {
  return async (dispatch, _getState, { billing }) => {
    const outcome = await billing.buy(productId);
    if (outcome === 'purchased') {
      await dispatch(refreshEntitlement());
    }
    return outcome;
  };
}

export function restorePremium(): Thunk<'restored' | 'nothingFound'> {
  return async (dispatch, _getState, { billing }) => {
    const ownership = await billing.restore();
    await dispatch(keep(ownership));
    return ownership.premium ? 'restored' : 'nothingFound';
  };
}
