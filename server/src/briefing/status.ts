import type { SourceName, SourceStatus } from '@preflight/core/api';
import type { MirrorStatus } from '../sources/mirror';

/** `gap` says why a working source cannot answer this particular question in full. */
export function statusOf(source: SourceName, mirror: MirrorStatus, gap?: string): SourceStatus {
  const errorMessage = mirror.errorMessage ?? gap ?? null;
  const hereOnly = errorMessage === gap ? { hereOnly: true } : {};
  return { source, ok: !errorMessage, fetchedAt: mirror.fetchedAt, errorMessage, ...hereOnly };
}
