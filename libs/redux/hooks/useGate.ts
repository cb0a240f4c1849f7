import { ENTITLEMENT } from '../../common/records/catalogue';
import { useNow } from '../../core/hooks/useNow';
import { passesGate, type Gate } from '../../core/rules/premium';
import { useSetting } from './useStore';

export function useGate(gate: Gate): boolean {
  const entitlement = useSetting(ENTITLEMENT);
  return useNow(now => passesGate(gate, entitlement, now));
}
