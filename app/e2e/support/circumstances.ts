import type { Stack } from '../../../server/test/support';
import type { Phone } from './phone';

/** Replaces one of the app's files, as a failing disk or an earlier release might have left it. */
export const writeFile = (phone: Phone, name: string, text: string) =>
  phone.page.evaluate(
    ([key, value]) =>
      new Promise((resolve) => {
        indexedDB.open('preflight-files').onsuccess = ({ target: { result: db } }) => {
          const [store] = db.objectStoreNames;
          const transaction = db.transaction(store, 'readwrite');
          transaction.objectStore(store).put(value, key);
          transaction.oncomplete = () => resolve(db.close());
        };
      }),
    [name, text]
  );

/** Puts another backend at the phone's backend address, until the page's routes are removed. */
export const answerFrom = (phone: Phone, other: Stack) =>
  phone.page.route('**/*', async (route) => {
    if (route.request().resourceType() !== 'xhr') return route.fallback();
    const { pathname, search } = new URL(route.request().url());
    await route.fulfill({ response: await route.fetch({ url: other.url + pathname + search }) });
  });
