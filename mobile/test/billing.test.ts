import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStorage } from '@/core/storage';
import { savingOf } from '@/domains/billing/billing';
import { createLocalBilling } from '@/domains/billing/local-billing';

const DAY_MS = 86_400_000;
let now;
const billing = (answer?) =>
  createLocalBilling({ storage: createStorage(), now: () => now, answer });

beforeEach(() => {
  now = Date.parse('2027-03-01T09:00:00Z');
  return AsyncStorage.clear();
});

test.each([
  ['cancel', 'cancelled'],
  ['decline', 'failed'],
])('a store that answers "%s" gives nothing', async (answer, status) => {
  expect(await billing(answer).purchase('monthly')).toEqual({ status });
  expect(await billing().getEntitlement()).toBeNull();
});

test('a purchase is restored on a later start, until it expires', async () => {
  await billing().purchase('monthly');
  now += 30 * DAY_MS;
  expect(await billing().restore()).toMatchObject({ offerId: 'monthly' });
  now += 2 * DAY_MS;
  expect(await billing().restore()).toBeNull();
});

test('a pending change of plan leaves the old one in force until it is approved', async () => {
  await billing().purchase('monthly');
  expect(await billing('defer').purchase('yearly')).toEqual({ status: 'pending' });
  expect(await billing().getEntitlement()).toMatchObject({ offerId: 'monthly' });
  now += 60_000;
  expect(await billing().getEntitlement()).toMatchObject({ offerId: 'yearly' });
});

test('savings are against the monthly price, and never overstated', async () => {
  const offers = await billing().getOffers();
  expect(offers.map((offer) => savingOf(offer, offers))).toEqual([0, 0.22, 0.44]);
});
