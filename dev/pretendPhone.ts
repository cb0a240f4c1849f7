import { observable } from './observable';

/** What the panel can switch. The first of each is how a new phone has it. */
export const SWITCHES = {
  notifications: ['allowed', 'refused'],
  location: ['ask the browser', 'refused', 'the point below'],
  exactAlarms: ['allowed', 'refused'],
  channel: ['sounding', 'muted'],
  battery: ['unrestricted', 'restricted'],
  platform: ['android', 'ios'],
  textSize: ['100', '130', '200'],
  compass: ['good', 'poor', 'absent'],
  premium: ['none', 'active', 'expired'],
  purchase: ['purchased', 'pending', 'cancelled', 'store unreachable'],
  storage: ['working', 'writes fail', 'reads fail'],
} as const;

export type SwitchName = keyof typeof SWITCHES;

type Switches = { [Name in SwitchName]: (typeof SWITCHES)[Name][number] };

const asNew = Object.fromEntries(
  Object.entries(SWITCHES).map(([name, [first]]) => [name, first]),
) as Switches;

/** The state of the phone that the stand-ins pretend to be. */
export const pretendPhone = observable(
  { ...asNew, point: '21.4180, 39.8290', heading: 0, clockAheadMs: 0 },
  'pretendPhone',
);
