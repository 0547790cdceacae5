export * from './disclaimer';
export * from './minimums';
