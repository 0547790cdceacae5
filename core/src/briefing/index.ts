export * from './brief';
export * from './changes';
