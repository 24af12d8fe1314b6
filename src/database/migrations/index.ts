import { ACCOUNT_TABLES } from './accountTables';
import { CATALOG_TABLES } from './catalogTables';
import { DEVICE_TABLES } from './deviceTables';
import { DOCUMENT_TABLES } from './documentTables';
import { LIVE_TABLES } from './liveTables';

/** SQL statements, one a string. */
export type Migration = readonly string[];

/** Append only: entry N raises `user_version` to N + 1, and a released entry never changes. */
export const MIGRATIONS: readonly Migration[] = [
  [...DEVICE_TABLES, ...CATALOG_TABLES, ...DOCUMENT_TABLES, ...LIVE_TABLES, ...ACCOUNT_TABLES],
];
