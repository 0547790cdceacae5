import type { BriefingSummary } from '@preflight/core/api';
import { formatZulu, fromIso } from '@preflight/core/time';

/** "6 Jan 2027 14:00Z": seen from the epoch, every time needs its whole date. */
export const savedTime = ({ createdAt }: BriefingSummary) => formatZulu(fromIso(createdAt), 0);
