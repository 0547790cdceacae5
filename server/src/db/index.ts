export { dataFolder, openDatabase, type DatabaseAccess } from './open';
export type { Database, Tables } from './schema';
