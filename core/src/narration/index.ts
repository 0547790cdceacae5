export { basisOf, DETAILS_HEADING, factsOf, summaryOf } from './facts';
export { narrationRequestOf, withOwnWords } from './request';
export { speechOf } from './speech';
