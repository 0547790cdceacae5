export * from './airportSnapshot';
export * from './collect';
export * from './givenTexts';
export * from './knownFailures';
export * from './list';
export * from './states';
export * from './versioned';
