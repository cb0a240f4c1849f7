import type { Entitlement } from '../../common/records/settings';
import type { DateKey, Instant } from '../../common/types/time';

export type Gate =
  | { kind: 'entry'; date: DateKey; currentDay: DateKey; exists: boolean }
  | { kind: 'fastingGoal' }
  | { kind: 'background' }
  | { kind: 'tasbihWidget' };

export function hasPremium(
  entitlement: Entitlement | null,
  now: Instant,
): boolean {
  const expiresAt = entitlement?.expiresAt;
  return !!entitlement?.premium && (!expiresAt || now < Date.parse(expiresAt));
}

/** The one rule for all that premium decides. Reading and exporting never ask. */
export function passesGate(
  gate: Gate,
  entitlement: Entitlement | null,
  now: Instant,
): boolean {
  const free =
    gate.kind === 'entry' && (gate.exists || gate.date === gate.currentDay);
  return free || hasPremium(entitlement, now);
}
