export * from './balance';
export * from './forms';
export type * from './types';
