export { basisOf, DETAILS_HEADING, factsOf, summaryOf } from './facts';
export { narrationRequestOf } from './request';
export { speechOf } from './speech';
