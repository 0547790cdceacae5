export * from './brief';
export * from './changes';
export * from './newerReport';
export * from './glance';
