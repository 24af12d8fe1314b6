import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import {
  createErrorResponse,
  MemoryApi,
  type MemoryRequest,
  type MemoryResponse,
} from './MemoryApi';
import { DEFAULT_SWITCHES, SWITCHES_PATH, type ApiSwitches } from './switches';

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type',
  'Access-Control-Allow-Methods': 'GET, POST, PUT, DELETE',
};

export interface MemoryServer {
  readonly url: string;
  readonly switches: ApiSwitches;
  close(): void;
}

async function readRequest(message: IncomingMessage): Promise<MemoryRequest> {
  const url = new URL(message.url ?? '/', 'http://127.0.0.1');
  return {
    method: message.method ?? 'GET',
    path: url.pathname,
    since: Number(url.searchParams.get('since')),
    token: message.headers.authorization?.replace('Bearer ', '') ?? null,
    body: JSON.parse((await text(message)) || 'null'),
  };
}

function sendResponse(response: ServerResponse, { status, body }: MemoryResponse): void {
  response.writeHead(status, { ...CORS_HEADERS, 'Content-Type': 'application/json' });
  response.end(JSON.stringify(body));
}

/** Serves a `MemoryApi` on loopback. Port 0 takes any free port. */
export async function startMemoryServer(port = 0): Promise<MemoryServer> {
  const api = new MemoryApi();
  const switches = { ...DEFAULT_SWITCHES };

  async function serveRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
    const request = await readRequest(message);
    if (request.method === 'OPTIONS') {
      sendResponse(response, { status: 204 });
    } else if (request.path === SWITCHES_PATH) {
      sendResponse(response, { status: 200, body: Object.assign(switches, request.body) });
    } else if (switches.isOffline) {
      response.destroy();
    } else {
      await delay(switches.delayMs, undefined, { ref: false });
      const isRefused = switches.isUnauthorized && request.token !== null;
      sendResponse(
        response,
        isRefused ? createErrorResponse(401, 'unauthorized') : api.handleRequest(request),
      );
    }
  }

  const server = createServer((message, response) =>
    serveRequest(message, response).catch(() =>
      sendResponse(response, createErrorResponse(422, 'invalid_request')),
    ),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    switches,
    close: () => server.close().closeAllConnections(),
  };
}
