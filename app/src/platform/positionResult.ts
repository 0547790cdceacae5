import { MINUTE, SECOND } from '@preflight/core/time';

export type PositionResult = { lat: number; lon: number } | 'refused' | 'unavailable';

export const POSITION_OPTIONS = { timeout: 15 * SECOND, maximumAge: 5 * MINUTE };

const PERMISSION_DENIED = 1;

/** The phone's library and the browser share the W3C callbacks. */
export const positionFrom = (
  locate: (
    found: (position: { coords: { latitude: number; longitude: number } }) => void,
    failed: (error: { code: number }) => void
  ) => void
): Promise<PositionResult> =>
  new Promise((resolve) =>
    locate(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      ({ code }) => resolve(code === PERMISSION_DENIED ? 'refused' : 'unavailable')
    )
  );
