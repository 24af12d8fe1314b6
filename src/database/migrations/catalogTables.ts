export const CATALOG_TABLES: string[] = [];
