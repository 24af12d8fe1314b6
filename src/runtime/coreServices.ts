import { loadSession, type Session } from '../account/session';
import { createApiClient, type ApiClient } from '../api/apiClient';
import type { Database } from '../database/Database';
import { openDatabase } from '../database/openDatabase';
import type { Platform } from '../platform/Platform';
import { loadEntitlements, type Entitlements } from '../purchases/entitlements';
import { loadAppSettings, type SettingsService } from '../settings/appSettings';
import { createPerformanceGate, type PerformanceGate } from '../utilities/performanceGate';
import type { ServiceGroup } from './ServiceGroup';

export interface CoreServices {
  readonly platform: Platform;
  readonly database: Database;
  readonly settings: SettingsService;
  readonly session: Session;
  readonly api: ApiClient;
  readonly entitlements: Entitlements;
  readonly performanceGate: PerformanceGate;
}

export async function createCoreServices(platform: Platform): Promise<ServiceGroup<CoreServices>> {
  const database = await openDatabase(await platform.openSqlConnection());
  const settings = await loadAppSettings(platform.keyValueStorage);
  const session = await loadSession(database, platform.tokenStorage);
  const api = createApiClient(platform.apiBaseUrl, session, platform.network);
  const performanceGate = createPerformanceGate();
  const entitlements = await loadEntitlements(database, session, performanceGate);
  return {
    services: { platform, database, settings, session, api, entitlements, performanceGate },
    async dispose() {
      entitlements.dispose();
      await database.close();
    },
  };
}
