import { HOUR, MINUTE, type Instant } from '@preflight/core/time';
import type { Poll } from '../mirror';
import type { Notice } from './notices';

/** The FAA lists the changes of the last day at most. */
export const LOOK_BACK = 24 * HOUR - 5 * MINUTE;

export interface NotamMemo {
  /** Every change up to then is in the mirror. */
  completeTo: Instant;
  /** The time that the newest change bore. The next pull starts from there. */
  newestChangeAt: Instant;
  /** The time that the last bulk file stated. */
  fileMadeAt: Instant;
  /** When a bulk pull was last asked for, and when the FAA last granted one. */
  bulkAskedAt: Instant;
  bulkGrantedAt: Instant;
  /** The link of a granted pull that has not been loaded yet. */
  bulkLink: string | null;
  /** Why the last one failed, for the status until the next is allowed. */
  bulkFailure: string | null;
}

export type NotamPoll = Poll<Notice, NotamMemo>;
