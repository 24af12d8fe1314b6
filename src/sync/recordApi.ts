import type { ApiClient } from '../api/apiClient';
import type { components } from '../api/generated/schema';
import type { DocumentTableName } from './documentRows';

type Schemas = components['schemas'];

export type RecordWrite = Schemas['PresetWrite'] | Schemas['LiveSetupWrite'];
export type SyncRecord = Schemas['PresetRecord'] | Schemas['LiveSetupRecord'];
export type RecordPage = Schemas['PresetPage'] | Schemas['LiveSetupPage'];

/** The sync routes of one table, bound to the token with which the sync started. */
export interface RecordApi {
  putRecord(id: string, write: RecordWrite): Promise<SyncRecord>;
  getRecordsSince(revision: number): Promise<RecordPage>;
}

export function createRecordApi(
  api: ApiClient,
  tableName: DocumentTableName,
  token: string,
): RecordApi {
  return {
    putRecord: (id, data) =>
      api.sendRequest({ method: 'PUT', url: `/${tableName}/${id}`, data, token }),
    getRecordsSince: since => api.sendRequest({ url: `/${tableName}`, params: { since }, token }),
  };
}
