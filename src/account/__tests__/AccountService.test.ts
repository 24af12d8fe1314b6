import { TEST_CODE, TEST_PASSWORD } from '../../../dev/apiServer/MemoryApi';
import { startMemoryServer } from '../../../dev/apiServer/startMemoryServer';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { createCoreServices } from '../../runtime/coreServices';
import { createNewRow, writeRow } from '../../sync/documentRows';
import { yieldToEventLoop } from '../../utilities/yieldToEventLoop';
import { AccountService } from '../AccountService';
import { GUEST_OWNER_ID, isSessionExpired } from '../session';

const email = 'player@example.com';

let server;

beforeEach(async () => {
  server = await startMemoryServer();
});

afterEach(() => server.close());

async function startApp(platform = createTestPlatform({ apiBaseUrl: server.url })) {
  const { services } = await createCoreServices(platform);
  const accountService = new AccountService({ ...services, timer: platform.timer });
  return { ...services, platform, accountService, getSession: services.session.store.getState };
}

async function startSignedInApp() {
  const app = await startApp();
  await app.accountService.signIn({ email, password: TEST_PASSWORD });
  await writeRow(app.database, 'presets', createNewRow(app.getSession().ownerId, 'preset-1', '{}'));
  return { ...app, getPresetRows: () => app.database.execute('SELECT id FROM presets') };
}

test('a session survives a restart', async () => {
  const app = await startSignedInApp();
  const restartedApp = await startApp(app.platform);
  expect(restartedApp.getSession()).toEqual(app.getSession());
});

test('the right code signs in', async () => {
  const app = await startApp();
  await app.accountService.submitCode('signUp', {
    email,
    code: TEST_CODE,
    password: 'long enough',
  });
  expect(app.getSession().account?.email).toBe(email);
});

test('a wrong password leaves the current session alone', async () => {
  const app = await startSignedInApp();
  const session = app.getSession();
  await expect(app.accountService.signIn({ email, password: 'wrong' })).rejects.toMatchObject({
    code: 'invalid_credentials',
  });
  expect(app.getSession()).toBe(session);
});

test('a token left in the keychain by an uninstalled app is ignored', async () => {
  const platform = createTestPlatform();
  await platform.tokenStorage.writeToken('stale');
  expect((await startApp(platform)).getSession().token).toBeNull();
});

test('signing out offline removes the token from the keychain', async () => {
  const app = await startSignedInApp();
  app.platform.network.setOnline(false);
  await app.accountService.signOut();
  expect(await app.platform.tokenStorage.readToken()).toBeNull();
});

test('a 401 expires the session and keeps local data', async () => {
  const app = await startSignedInApp();
  server.switches.isUnauthorized = true;
  await app.accountService.renewToken();
  expect(isSessionExpired(app.getSession())).toBe(true);
  expect(await app.getPresetRows()).toHaveLength(1);
});

test('a 401 for an earlier token does not expire the current one', async () => {
  const app = await startSignedInApp();
  server.switches.isUnauthorized = true;
  await expect(app.api.sendRequest({ url: '/presets', token: 'earlier' })).rejects.toMatchObject({
    status: 401,
  });
  expect(isSessionExpired(app.getSession())).toBe(false);
});

test('renewal stores the new token', async () => {
  const app = await startSignedInApp();
  await app.session.replaceToken(app.getSession().token, email.toUpperCase());
  await app.accountService.renewToken();
  expect(await app.platform.tokenStorage.readToken()).toBe(encodeURIComponent(email));
});

test('deleting the account removes its local rows', async () => {
  const app = await startSignedInApp();
  await app.accountService.deleteAccount();
  expect(await app.getPresetRows()).toEqual([]);
  expect(app.getSession().ownerId).toBe(GUEST_OWNER_ID);
});

test('a deletion that does not reach the server removes nothing', async () => {
  const app = await startSignedInApp();
  server.switches.isOffline = true;
  await expect(app.accountService.deleteAccount()).rejects.toMatchObject({ status: null });
  expect(await app.getPresetRows()).toHaveLength(1);
});

test('a deletion that is answered during Live Mode takes effect when it closes', async () => {
  const app = await startSignedInApp();
  const sendRequest = jest.spyOn(app.api, 'sendRequest');
  const deletion = app.accountService.deleteAccount();
  app.performanceGate.setLive(true);
  await sendRequest.mock.results[0].value;
  await yieldToEventLoop();
  expect(app.getSession().account).not.toBeNull();

  app.performanceGate.setLive(false);
  await deletion;

  expect(app.getSession().account).toBeNull();
});

describe('with a failing keychain', () => {
  const rejectAccess = () => Promise.reject(new Error('The keychain is unavailable'));

  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
  afterEach(() => jest.restoreAllMocks());

  test('a sign-in that has switched accounts is not reported as failed', async () => {
    const app = await startApp();
    app.platform.tokenStorage.writeToken = rejectAccess;
    await app.accountService.signIn({ email, password: TEST_PASSWORD });
    expect(app.getSession().token).not.toBeNull();
  });

  test('a 401 is still reported as a 401', async () => {
    const app = await startSignedInApp();
    app.platform.tokenStorage.deleteToken = rejectAccess;
    server.switches.isUnauthorized = true;
    await expect(app.api.sendRequest({ url: '/presets' })).rejects.toMatchObject({ status: 401 });
  });
});

test('a request error holds no password', async () => {
  const app = await startApp();
  server.switches.isOffline = true;
  const error = await app.accountService
    .signIn({ email, password: 'my secret' })
    .catch(rejection => rejection);
  expect(JSON.stringify([error, error.message])).not.toContain('my secret');
});
