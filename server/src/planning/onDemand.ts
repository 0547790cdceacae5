import { SECOND } from '@preflight/core/time';
import { Mirror, type MirrorContext, type Source } from '../sources/mirror';

/** Under the app's own 10 seconds, so that the pilot gets the real cause. */
export const UPSTREAM_TIMEOUT_MS = 8 * SECOND;

/** A copy of an upstream that is polled only when someone asks and the copy is due. */
export function mirrorOnDemand<Item>(source: Source<Item>, context: MirrorContext) {
  let asking = 0;
  const mirror = new Mirror({ ...source, wanted: () => asking > 0 }, context);
  void mirror.run();
  return {
    async read(): Promise<Mirror<Item>> {
      asking++;
      await mirror.sharedTick();
      asking--;
      return mirror;
    },
    stop: () => mirror.stop(),
  };
}
