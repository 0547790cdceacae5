export * from './instant';
export * from './format';
