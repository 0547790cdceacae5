export { basisOf, DETAILS_HEADING, factsOf } from './facts';
export { speechOf } from './speech';
export { summaryOf } from './summary';
