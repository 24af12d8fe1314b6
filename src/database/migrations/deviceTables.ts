export const DEVICE_TABLES: string[] = [];
