import { PLAN_IDS } from '../../libs/common/constants/app';
import { ENTITLEMENT } from '../../libs/common/records/catalogue';
import { hasPremium, passesGate } from '../../libs/core/rules/premium';
import { wake } from '../../libs/redux/actions/lifecycle';
import { buyPremium, restorePremium } from '../../libs/redux/actions/premium';
import { storeBilling } from '../../src/services/storeBilling';
import { MAKKAH } from '../fakes/places';
import { appAt, launch, start } from '../support/app';

const NOW = '2027-01-07T09:00:00Z';
const YEARLY = {
  productId: PLAN_IDS.yearly,
  expiresAt: Date.parse('2028-01-07'),
};

/** The app on its real billing adapter, over a stand-in of the native module. */
async function shopper() {
  const { services } = await appAt(MAKKAH, NOW);
  const native = {
    owned: jest.fn(async () => []),
    purchase: jest.fn(),
    sync: jest.fn(async () => undefined),
  };
  const app = await launch({
    ...services,
    billing: storeBilling(native, services.clock),
  });
  const isPremium = async () =>
    hasPremium(await start(services).read(ENTITLEMENT), app.clock.now());
  return { app, native, isPremium };
}

it('a purchase grants premium until its date', async () => {
  const { app, native, isPremium } = await shopper();
  native.purchase.mockResolvedValue('purchased');
  native.owned.mockResolvedValue([YEARLY]);
  await app.run(buyPremium(PLAN_IDS.yearly));
  expect(await isPremium()).toBe(true);
  app.clock.set(YEARLY.expiresAt);
  expect(await isPremium()).toBe(false);
});

it.each(['pending', 'cancelled'])(
  'a %s purchase grants nothing',
  async outcome => {
    const { app, native, isPremium } = await shopper();
    native.purchase.mockResolvedValue(outcome);
    expect(await app.run(buyPremium(PLAN_IDS.yearly))).toBe(outcome);
    expect(await isPremium()).toBe(false);
  },
);

it('premium outlasts a store that fails, and ends when the store says so', async () => {
  const { app, native, isPremium } = await shopper();
  native.owned
    .mockResolvedValueOnce([{ productId: PLAN_IDS.monthly }])
    .mockRejectedValueOnce(new Error('Offline'));
  expect(await app.run(restorePremium())).toBe('restored');
  await app.run(wake());
  expect(await isPremium()).toBe(true);
  await app.run(wake());
  expect(await isPremium()).toBe(false);
});

it.each([
  [
    {
      kind: 'entry',
      date: '2027-01-07',
      currentDay: '2027-01-07',
      exists: false,
    },
    true,
  ],
  [
    {
      kind: 'entry',
      date: '2027-01-01',
      currentDay: '2027-01-07',
      exists: true,
    },
    true,
  ],
  [
    {
      kind: 'entry',
      date: '2027-01-06',
      currentDay: '2027-01-07',
      exists: false,
    },
    false,
  ],
  [{ kind: 'fastingGoal' }, false],
  [{ kind: 'background' }, false],
  [{ kind: 'tasbihWidget' }, false],
])('%j is free: %s', (gate, free) => {
  expect(passesGate(gate, null, 0)).toBe(free);
  expect(passesGate(gate, { premium: true }, 0)).toBe(true);
});
