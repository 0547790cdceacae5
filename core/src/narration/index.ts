export { basisOf, DETAILS_HEADING, factsOf, summaryOf } from './facts';
export { narrationRequestOf, withReasons } from './request';
export { speechOf } from './speech';
