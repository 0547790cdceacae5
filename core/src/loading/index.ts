export * from './balance';
export * from './forms';
export * from './types';
