export * from './facts';
export * from './speech';
