export const CATALOG_TABLES: string[] = [
  // `content` is the server's JSON, unparsed, so that a later app version can read what this one cannot.
  'CREATE TABLE sound_packs (id TEXT PRIMARY KEY, content TEXT NOT NULL)',
  'CREATE TABLE catalog_sounds (id TEXT PRIMARY KEY, content TEXT NOT NULL)',
  'CREATE TABLE catalog_cursor (version INTEGER NOT NULL)',
  'INSERT INTO catalog_cursor VALUES (0)',
];
