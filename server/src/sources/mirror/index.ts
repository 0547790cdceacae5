export { NO_ITEMS, type Changes, type Entries } from './entries';
export { isMassLoss, MASS_LOSS_STAY, sizeFor } from './listSize';
export { Mirror, type MirrorContext, type MirrorStatus } from './mirror';
export type { Poll, Source } from './source';
