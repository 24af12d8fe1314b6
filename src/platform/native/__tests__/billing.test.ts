import type { Spec } from '../../../specs/NativeBilling';
import { createNativeBilling } from '../billing';

const NATIVE_RECEIPT = { productId: 'pack', transactionId: '7', payload: 'signed' };

function createBilling(nativeModule: Partial<Spec>) {
  return createNativeBilling(nativeModule as Spec, 'apple');
}

test('labels a purchased receipt with its store', async () => {
  const billing = createBilling({
    buy: async () => ({ status: 'purchased', receipt: NATIVE_RECEIPT }),
  });
  expect(await billing.buy('pack', 'account')).toEqual({
    status: 'purchased',
    receipt: { ...NATIVE_RECEIPT, store: 'apple' },
  });
});

test('rejects a purchase that has no receipt', async () => {
  const billing = createBilling({ buy: async () => ({ status: 'purchased' }) });
  await expect(billing.buy('pack', 'account')).rejects.toMatchObject({ code: 'failed' });
});

test.each([
  ['network', 'network'],
  ['EUNSPECIFIED', 'failed'],
])('reports the native error code %s as %s', async (nativeCode, expectedCode) => {
  const billing = createBilling({ restore: () => Promise.reject({ code: nativeCode }) });
  await expect(billing.restore()).rejects.toMatchObject({
    name: 'BillingError',
    code: expectedCode,
  });
});
