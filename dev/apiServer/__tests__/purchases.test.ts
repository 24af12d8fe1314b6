import { Catalog } from '../../../src/catalog/Catalog';
import { createCoreServices } from '../../../src/runtime/coreServices';
import { createStoreServices } from '../../../src/runtime/storeServices';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { PAID_PACK } from '../fixedCatalog';
import { startMemoryServer } from '../startMemoryServer';

let server;

beforeEach(async () => {
  server = await startMemoryServer();
});

afterEach(() => server.close());

async function openAppWithPack() {
  const platform = createTestPlatform({ apiBaseUrl: server.url });
  const { services } = await createCoreServices(platform);
  const { purchaseService } = (await createStoreServices(services)).services;
  await services.session.begin({ id: 'buyer', email: 'buyer@example.com' }, 'buyer');
  await purchaseService.buyPack(PAID_PACK.id, PAID_PACK.productId);
  return {
    ...services,
    purchaseService,
    billing: platform.billing,
    isOwned: () => services.entitlements.store.getState().entitledPackIds.has(PAID_PACK.id),
  };
}

test('the catalogue has a paid pack that the app can read', async () => {
  const { services } = await createCoreServices(createTestPlatform({ apiBaseUrl: server.url }));
  const catalog = new Catalog({ ...services, bundledCatalog: { packs: [], sounds: [] } });
  await catalog.refresh();
  expect(catalog.store.getState().packs.get(PAID_PACK.id)).toMatchObject({ free: false });
});

test('a purchase unlocks the pack', async () => {
  expect((await openAppWithPack()).isOwned()).toBe(true);
});

test('a refund locks the pack', async () => {
  const app = await openAppWithPack();
  await app.billing.refundPurchases(server.url);
  await app.purchaseService.reconcilePurchases();
  expect(app.isOwned()).toBe(false);
});

test('another account does not own the pack', async () => {
  const app = await openAppWithPack();
  await app.session.begin({ id: 'other', email: 'other@example.com' }, 'other');
  await app.purchaseService.reconcilePurchases();
  expect(app.isOwned()).toBe(false);
});
