import { openStore } from '.';
import { watchConnection } from './connection/actions';

let opening: ReturnType<typeof openStore> | undefined;

/** The one store of this process, shared by the screens and by work done in the background. */
export function launchStore(): ReturnType<typeof openStore> {
  opening ??= openStore().then((opened) => {
    opened.store.dispatch(watchConnection());
    return opened;
  });
  return opening;
}
