import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { ApiError } from '../../api/ApiError';
import { createCoreServices } from '../../runtime/coreServices';
import { createStoreServices } from '../../runtime/storeServices';
import { yieldToEventLoop } from '../../utilities/yieldToEventLoop';

// In these tests a pack's id is also its product id.
const PACK_ID = 'chamber';
const OTHER_ACCOUNT = { id: 'other', email: 'other@example.com' };

/** Answers the two entitlement routes for one account. The end-to-end tests use the real server. */
function createServer() {
  const server = {
    packIds: new Set<string>(),
    isDown: false,
    verificationError: null,
    losesVerificationResponse: false,
    beforeResponse: async () => {},
    async sendRequest({ url, data }) {
      await server.beforeResponse();
      if (server.isDown) {
        throw new ApiError('Unreachable', null);
      }
      if (url === '/purchases/verify') {
        if (server.verificationError) {
          throw server.verificationError;
        }
        server.packIds.add(data.productId);
        if (server.losesVerificationResponse) {
          throw new ApiError('The response was lost', null);
        }
      }
      return {
        entitlements: [...server.packIds].map(packId => ({
          packId,
          source: 'store',
          transactionId: '1',
          verifiedAt: '',
        })),
      };
    },
  };
  return server;
}

async function openApp(server, platform) {
  const { services } = await createCoreServices(platform);
  const storeServices = await createStoreServices({ ...services, api: server });
  const service = storeServices.services.purchaseService;
  return {
    ...services,
    server,
    service,
    billing: platform.billing,
    buyPack: () => service.buyPack(PACK_ID, PACK_ID),
    isOwned: () => services.entitlements.store.getState().entitledPackIds.has(PACK_ID),
    getStatus: () => service.store.getState().purchaseStatuses.get(PACK_ID),
    async restart() {
      const app = await openApp(server, platform);
      await app.service.reconcilePurchases();
      return app;
    },
  };
}

async function openSignedInApp() {
  const app = await openApp(createServer(), createTestPlatform());
  await app.session.begin({ id: 'buyer', email: 'buyer@example.com' }, 'token');
  return app;
}

async function openAppWithPack() {
  const app = await openSignedInApp();
  await app.buyPack();
  return app;
}

test('a verified purchase unlocks the pack and is finished', async () => {
  const app = await openAppWithPack();
  expect(app.isOwned()).toBe(true);
  expect(await app.billing.getUnfinishedReceipts()).toEqual([]);
});

test.each([
  ['cancel', 'cancelled'],
  ['fail', 'failed'],
  ['pending', 'pending'],
])('the store outcome "%s" unlocks nothing', async (outcome, expectedStatus) => {
  const app = await openSignedInApp();
  app.billing.purchaseOutcome = outcome;
  await app.buyPack();
  expect([app.isOwned(), app.getStatus()]).toEqual([false, expectedStatus]);
});

test('a guest is shown no billing sheet', async () => {
  const app = await openApp(createServer(), createTestPlatform());
  await app.buyPack();
  expect(app.billing.shownSheets).toEqual([]);
});

test('no billing sheet is shown while the server is unreachable', async () => {
  const app = await openSignedInApp();
  app.server.isDown = true;
  await app.buyPack();
  expect([app.billing.shownSheets, app.getStatus()]).toEqual([[], 'offline']);
});

test('a pack bought on another phone unlocks without a second payment', async () => {
  const app = await openSignedInApp();
  app.server.packIds.add(PACK_ID);
  await app.buyPack();
  expect([app.billing.shownSheets, app.isOwned()]).toEqual([[], true]);
});

test('a double tap shows one billing sheet', async () => {
  const app = await openSignedInApp();
  await Promise.all([app.buyPack(), app.buyPack()]);
  expect(app.billing.shownSheets).toHaveLength(1);
});

test('buying what the store account already owns unlocks it', async () => {
  const app = await openAppWithPack();
  app.server.packIds.clear();
  await app.buyPack();
  expect(app.isOwned()).toBe(true);
});

const INTERRUPTIONS = {
  'the app is killed after payment': app => app.billing.buy(PACK_ID),
  'the server fails after payment': app => {
    app.server.verificationError = new ApiError('Unavailable', 503, 'store_unavailable');
    return app.buyPack();
  },
  'the response is lost': app => {
    app.server.losesVerificationResponse = true;
    return app.buyPack();
  },
  'a pending payment is approved while the app is closed': async app => {
    app.billing.purchaseOutcome = 'pending';
    await app.buyPack();
    await app.billing.approvePendingPurchases();
  },
};

test.each(Object.keys(INTERRUPTIONS))(
  'when %s, the next open completes the purchase once',
  async name => {
    const app = await openSignedInApp();
    await INTERRUPTIONS[name](app);
    expect(app.isOwned()).toBe(false);
    Object.assign(app.server, { verificationError: null, losesVerificationResponse: false });

    const restartedApp = await app.restart();

    expect(restartedApp.isOwned()).toBe(true);
    expect(app.billing.shownSheets).toHaveLength(1);
    expect(await app.billing.getUnfinishedReceipts()).toEqual([]);
  },
);

test('a receipt that the server calls invalid stays unfinished', async () => {
  const app = await openSignedInApp();
  app.server.verificationError = new ApiError('Invalid', 400, 'invalid_receipt');
  await app.buyPack();
  expect(await app.billing.getUnfinishedReceipts()).toHaveLength(1);
});

test('an entitlement holds across a restart without the server', async () => {
  const app = await openAppWithPack();
  app.server.isDown = true;
  expect((await app.restart()).isOwned()).toBe(true);
});

test('a refund that arrives during Live Mode takes effect when it closes', async () => {
  const app = await openAppWithPack();
  app.server.packIds.clear();
  app.performanceGate.setLive(true);
  const reconciliation = app.service.reconcilePurchases();
  await yieldToEventLoop();
  expect(app.isOwned()).toBe(true);

  app.performanceGate.setLive(false);
  await reconciliation;

  expect(app.isOwned()).toBe(false);
});

test("another account on the phone does not get the buyer's pack", async () => {
  const app = await openAppWithPack();
  await app.session.begin(OTHER_ACCOUNT, 'other-token');
  await yieldToEventLoop();
  expect(app.isOwned()).toBe(false);
});

test('restoring with no purchase says so', async () => {
  const app = await openSignedInApp();
  await app.service.restorePurchases();
  expect(app.service.store.getState().restoreStatus).toBe('nothingToRestore');
});

test('a restore that the server could not confirm completes on a retry', async () => {
  const app = await openAppWithPack();
  app.server.packIds.clear();
  app.server.verificationError = new ApiError('Unavailable', 503, 'store_unavailable');
  await app.service.restorePurchases();
  app.server.verificationError = null;

  await app.service.reconcilePurchases();

  expect(app.isOwned()).toBe(true);
});

test('no billing sheet follows a performance that began after the tap on Buy', async () => {
  const app = await openSignedInApp();
  const purchase = app.buyPack();
  app.performanceGate.setLive(true);
  await yieldToEventLoop();

  app.performanceGate.setLive(false);
  await purchase;

  expect(app.billing.shownSheets).toEqual([]);
});

test('no billing sheet is shown to a buyer who has signed out since the tap on Buy', async () => {
  const app = await openSignedInApp();
  app.server.beforeResponse = () => app.session.end();

  await app.buyPack();

  expect(app.billing.shownSheets).toEqual([]);
});

test('a restore moves no purchase to an account that signed in after it began', async () => {
  const app = await openAppWithPack();
  app.server.packIds.clear();
  app.server.beforeResponse = () => app.session.begin(OTHER_ACCOUNT, 'other-token');

  await app.service.restorePurchases();

  expect(app.isOwned()).toBe(false);
});

describe('a pending purchase', () => {
  async function openAppWithPendingPurchase() {
    const app = await openSignedInApp();
    app.billing.purchaseOutcome = 'pending';
    await app.buyPack();
    return app;
  }

  afterEach(() => jest.restoreAllMocks());

  test('is still shown after a restart', async () => {
    const app = await openAppWithPendingPurchase();
    expect((await app.restart()).getStatus()).toBe('pending');
  });

  test('is not shown to another account', async () => {
    const app = await openAppWithPendingPurchase();
    await app.session.begin(OTHER_ACCOUNT, 'other-token');
    expect((await app.restart()).getStatus()).toBeUndefined();
  });

  test('is no longer shown after four days without an answer', async () => {
    const app = await openAppWithPendingPurchase();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 4 * 24 * 60 * 60 * 1000);
    expect((await app.restart()).getStatus()).toBeUndefined();
  });
});
