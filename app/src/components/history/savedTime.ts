import type { BriefingSummary } from '@preflight/core/api';
import { formatZulu, fromIso } from '@preflight/core/time';

/** "6 Jan 2027 14:00Z": with 1970 as today, the full date is always written. */
export const savedTime = ({ createdAt }: BriefingSummary) => formatZulu(fromIso(createdAt), 0);
