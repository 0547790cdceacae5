export * from './advise';
export * from './library';
export * from './search';
