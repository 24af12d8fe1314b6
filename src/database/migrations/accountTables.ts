export const ACCOUNT_TABLES = [
  // At most one row: the account whose data the app shows.
  'CREATE TABLE current_account (id TEXT NOT NULL, email TEXT NOT NULL)',
  `CREATE TABLE entitlements (
    owner_id TEXT NOT NULL,
    pack_id TEXT NOT NULL,
    source TEXT NOT NULL,
    transaction_id TEXT,
    verified_at TEXT,
    PRIMARY KEY (owner_id, pack_id)
  )`,
];
