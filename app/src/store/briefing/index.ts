export { loadSnapshot, restoreSnapshot } from './load';
export * from './slice';
