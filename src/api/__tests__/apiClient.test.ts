import { once } from 'node:events';
import { createServer } from 'node:http';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import { createCoreServices } from '../../runtime/coreServices';
import { isOfflineError } from '../ApiError';

let server;

beforeEach(async () => {
  // Without a request listener, the server never answers.
  server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
});

afterEach(() => {
  jest.useRealTimers();
  server.close().closeAllConnections();
});

async function sendUnansweredRequest() {
  const apiBaseUrl = `http://127.0.0.1:${server.address().port}`;
  const { services } = await createCoreServices(createTestPlatform({ apiBaseUrl }));
  await services.session.begin({ id: 'player', email: 'player@example.com' }, 'secret');
  const onError = jest.fn();
  const completion = services.api.sendRequest({ url: '/presets' }).catch(onError);
  const [request] = await once(server, 'request');
  return { request, completion, onError };
}

test('sends the session token as a bearer token', async () => {
  const { request } = await sendUnansweredRequest();
  expect(request.headers.authorization).toBe('Bearer secret');
});

test('waits 15 s for a response', async () => {
  const { onError } = await sendUnansweredRequest();
  await jest.advanceTimersByTimeAsync(14999);
  expect(onError).not.toHaveBeenCalled();
});

test('reports a request that is unanswered after 15 s as offline', async () => {
  const { completion, onError } = await sendUnansweredRequest();
  await jest.advanceTimersByTimeAsync(15000);
  await completion;
  expect(isOfflineError(onError.mock.calls[0][0])).toBe(true);
});
