export { basisOf, DETAILS_HEADING, factsOf } from './facts';
export { narrationRequestOf } from './request';
export { speechOf } from './speech';
export { summaryOf } from './summary';
