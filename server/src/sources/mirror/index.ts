export { NO_ITEMS, type Changes, type Entries } from './entries';
export { Mirror, type MirrorContext, type MirrorStatus } from './mirror';
export type { Poll, Source } from './source';
