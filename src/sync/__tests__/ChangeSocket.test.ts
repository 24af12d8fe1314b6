import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { isSessionExpired } from '../../account/session';
import { createCoreServices } from '../../runtime/coreServices';
import { ChangeSocket } from '../ChangeSocket';

const ABNORMAL_CLOSE_CODE = 1006;

let sockets;

class FakeWebSocket {
  isClosed = false;
  sentMessages = [];

  constructor(readonly url) {
    sockets.push(this);
  }

  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }

  receive(message) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}

beforeEach(() => {
  sockets = [];
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'WebSocket').mockImplementation(url => new FakeWebSocket(url));
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function startSignedInSocket() {
  const platform = createTestPlatform({ apiBaseUrl: 'https://api.invalid' });
  const { services } = await createCoreServices(platform);
  await services.session.begin({ id: 'player', email: 'player@example.com' }, 'secret');
  const changeSocket = new ChangeSocket(services);
  const changes = [];
  changeSocket.changes.subscribe(resource => changes.push(resource));
  changeSocket.start();
  return { ...services, ...platform, changes };
}

/** Drops the latest socket, and returns the time until the next one opens. */
function measureRetryDelayMs() {
  const startTimeMs = Date.now();
  sockets.at(-1).onclose({ code: ABNORMAL_CLOSE_CODE });
  jest.advanceTimersToNextTimer();
  return Date.now() - startTimeMs;
}

test('sends the token in the first message and not in the URL', async () => {
  await startSignedInSocket();
  sockets[0].onopen();
  expect(sockets).toMatchObject([
    { url: 'wss://api.invalid/changes', sentMessages: [{ token: 'secret' }] },
  ]);
});

test('reports a change', async () => {
  const { changes } = await startSignedInSocket();
  sockets[0].receive({ type: 'changed', resource: 'setups' });
  expect(changes).toEqual(['setups']);
});

test('reports every resource when it connects, because earlier notifications are lost', async () => {
  const { changes } = await startSignedInSocket();
  sockets[0].receive({ type: 'ready' });
  expect(changes).toEqual(['presets', 'setups', 'entitlements']);
});

test('ignores an unknown resource', async () => {
  const { changes } = await startSignedInSocket();
  sockets[0].receive({ type: 'changed', resource: 'playlists' });
  expect(changes).toEqual([]);
});

test('doubles the retry delay up to a minute', async () => {
  await startSignedInSocket();
  const delaysSeconds = Array.from({ length: 8 }, () => measureRetryDelayMs() / 1000);
  expect(delaysSeconds).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test('resets the retry delay once it connects', async () => {
  await startSignedInSocket();
  measureRetryDelayMs();
  sockets.at(-1).receive({ type: 'ready' });
  expect(measureRetryDelayMs()).toBe(1000);
});

test('expires the session when the server refuses the token', async () => {
  const { session } = await startSignedInSocket();
  sockets[0].onclose({ code: 4401 });
  expect(isSessionExpired(session.store.getState())).toBe(true);
});

test.each([
  ['signing out', app => app.session.end()],
  ['going offline', app => app.network.setOnline(false)],
  ['leaving the foreground', app => app.lifecycle.setInForeground(false)],
])('stays closed after %s', async (_event, causeEvent) => {
  await causeEvent(await startSignedInSocket());
  jest.runAllTimers();
  expect(sockets).toMatchObject([{ isClosed: true }]);
});

test('reconnects on return to the foreground', async () => {
  const { lifecycle } = await startSignedInSocket();
  lifecycle.setInForeground(false);
  lifecycle.setInForeground(true);
  expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});
