import { z } from 'zod';
import type { Session } from '../account/session';
import type { ApiClient } from '../api/apiClient';
import type { Platform } from '../platform/Platform';
import { createListenerSet } from '../utilities/listenerSet';
import { parseJson } from '../utilities/parseJson';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60000;

const RESOURCES = ['presets', 'setups', 'entitlements'] as const;
export type ChangedResource = (typeof RESOURCES)[number];

const messageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('changed'), resource: z.enum(RESOURCES) }),
]);

export interface ChangeSocketDependencies {
  readonly api: ApiClient;
  readonly session: Session;
  readonly platform: Pick<Platform, 'lifecycle' | 'network' | 'timer'>;
}

/** Listens for changes made on other phones, while the app is signed in, online and in front. */
export class ChangeSocket {
  readonly changes = createListenerSet<ChangedResource>();
  private socket: WebSocket | null = null;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private cancelRetry: (() => void) | null = null;
  private unsubscribers: (() => void)[] = [];

  constructor(private readonly dependencies: ChangeSocketDependencies) {}

  start(): void {
    const { session, platform } = this.dependencies;
    const reconnect = (): void => this.reconnect();
    this.unsubscribers = [
      session.store.subscribe(reconnect),
      platform.network.subscribe(reconnect),
      platform.lifecycle.subscribe(reconnect),
    ];
    reconnect();
  }

  dispose(): void {
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
    this.disconnect();
  }

  private disconnect(): void {
    this.cancelRetry?.();
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
  }

  private reconnect(): void {
    const { api, session, platform } = this.dependencies;
    const { token } = session.store.getState();
    this.disconnect();
    if (token === null || !platform.network.isOnline() || !platform.lifecycle.isInForeground()) {
      return;
    }
    const socket = new WebSocket(api.resolveUrl('/changes').replace(/^http/, 'ws'));
    // The token goes in the first message, because URLs end up in access logs.
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = event => this.handleMessage(String(event.data));
    socket.onclose = event => {
      if (event.code === UNAUTHORIZED_CLOSE_CODE) {
        void session.expireToken(token);
      } else {
        this.scheduleRetry();
      }
    };
    this.socket = socket;
  }

  private handleMessage(text: string): void {
    const message = messageSchema.safeParse(parseJson(text)).data;
    if (message?.type === 'changed') {
      this.changes.emit(message.resource);
    } else if (message?.type === 'ready') {
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
      // Notifications sent while the socket was closed are lost.
      RESOURCES.forEach(resource => this.changes.emit(resource));
    }
  }

  private scheduleRetry(): void {
    this.cancelRetry = this.dependencies.platform.timer.setTimeout(
      () => this.reconnect(),
      this.retryDelayMs,
    );
    this.retryDelayMs = Math.min(MAX_RETRY_DELAY_MS, this.retryDelayMs * 2);
  }
}
