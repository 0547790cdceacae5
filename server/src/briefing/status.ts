import type { SourceName, SourceStatus } from '@preflight/core/api';
import { fromIso, type Instant } from '@preflight/core/time';
import type { MirrorStatus } from '../sources/mirror';

/** `gap` says why a working source cannot answer this particular question in full. */
export function statusOf(source: SourceName, mirror: MirrorStatus, gap?: string): SourceStatus {
  const errorMessage = mirror.errorMessage ?? gap ?? null;
  const hereOnly = errorMessage === gap ? { hereOnly: true } : {};
  return { source, ok: !errorMessage, fetchedAt: mirror.fetchedAt, errorMessage, ...hereOnly };
}

/** For data that stays good for long: a failed poll spoils nothing until the copy is too old. */
export function lastingStatus(
  mirror: { status(): MirrorStatus; source: { maxAgeMs: number } },
  now: Instant
): MirrorStatus {
  const status = mirror.status();
  const ageMs = status.fetchedAt ? Math.abs(now - fromIso(status.fetchedAt)) : Infinity;
  return ageMs <= mirror.source.maxAgeMs ? { ...status, ok: true, errorMessage: null } : status;
}
