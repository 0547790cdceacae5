export * from './airportSnapshot';
export * from './collect';
export * from './givenTexts';
export * from './knownFailures';
export * from './list';
export { NEAREST_TAF_NM, SPEAKERS, speakersFor } from './neighbours';
export * from './states';
