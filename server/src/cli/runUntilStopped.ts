import { SECOND } from '@preflight/core/time';
import { messageOf } from '../errors';

const GRACE = 15 * SECOND;

/** Closes cleanly on Ctrl-C or SIGTERM, or gives up after a grace period. */
export function runUntilStopped(close: () => Promise<unknown>): void {
  // npm passes a terminal's Ctrl-C on, so the same signal may arrive twice.
  let stopping = false;
  const stop = () => {
    if (stopping) return;
    stopping = true;
    setTimeout(() => process.exit(1), GRACE);
    close().then(
      () => process.exit(0),
      (error) => {
        console.error(`preflight: ${messageOf(error)}`);
        process.exit(1);
      }
    );
  };
  process.on('SIGINT', stop).on('SIGTERM', stop);
}
