import { FAKE_PRICE } from '../../../dev/standIns/FakeBilling';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { REQUEST_TIMEOUT_MS } from '../../api/apiClient';
import { StorePrices } from '../StorePrices';

function createStorePrices(connection) {
  const platform = createTestPlatform();
  platform.network.setOnline(true);
  platform.billing.connection = connection;
  return { storePrices: new StorePrices(platform), billing: platform.billing };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a slow store fails at the request timeout', async () => {
  const { storePrices } = createStorePrices('slow');
  void storePrices.loadPrices(['chamber']);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(storePrices.store.getState().status).toBe('failed');
});

test("an earlier request's timeout does not discard the prices of a retry", async () => {
  const { storePrices, billing } = createStorePrices('slow');
  void storePrices.loadPrices(['chamber']);
  billing.connection = 'normal';
  await storePrices.loadPrices(['chamber']);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(storePrices.store.getState().prices.get('chamber')).toBe(FAKE_PRICE);
});
