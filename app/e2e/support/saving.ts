import type { Page } from '@playwright/test';

/** Runs in the page, before the app. */
export function watchSaving() {
  const saving = (window.saving = { begun: 0, open: 0 });
  const { setItem } = Storage.prototype;
  Storage.prototype.setItem = function (...args) {
    saving.begun++;
    return setItem.apply(this, args);
  };
  const { transaction } = IDBDatabase.prototype;
  IDBDatabase.prototype.transaction = function (...args) {
    const begun = transaction.apply(this, args);
    saving.begun++;
    saving.open++;
    for (const end of ['complete', 'abort']) begun.addEventListener(end, () => saving.open--);
    return begun;
  };
}

/** Counts the page's own timer turns, which a busy machine delays as it delays the app's saves. */
export const untilSaved = (page: Page) =>
  page.evaluate(async () => {
    for (let quietTurns = 0; quietTurns < 20;) {
      const { begun } = window.saving;
      await new Promise((resolve) => setTimeout(resolve, 5));
      quietTurns = window.saving.open === 0 && window.saving.begun === begun ? quietTurns + 1 : 0;
    }
  });
