import { MINUTE, SECOND } from '@preflight/core/time';
import { buildSettings, isReleaseBuild } from '@platform/buildSettings';

const backendUrl = buildSettings.BACKEND_URL ?? 'http://localhost:8080';

export const config = {
  /** Undefined in a release build that was not given an HTTPS address: it then calls nothing. */
  backendUrl: isReleaseBuild && !backendUrl.startsWith('https://') ? undefined : backendUrl,
  privacyUrl: buildSettings.PRIVACY_URL || `${backendUrl.replace(/\/$/, '')}/privacy`,
  requestTimeoutMs: 10 * SECOND,
  clockTickMs: 10 * SECOND,
  reloadAfterMs: 5 * MINUTE,
  recentAirports: 8,
};
