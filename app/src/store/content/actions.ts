import { contentEditionSchema, contentVersionsSchema } from '@preflight/core/api';
import { MINUTE } from '@preflight/core/time';
import { Mutex } from 'async-mutex';
import { directoryContent } from '@content/directory';
import { endorsementsContent } from '@content/endorsements';
import { callBackend } from '@network/backend';
import { selectDemo } from '@store/connection';
import type { AppThunk } from '@store/index';

const CONTENTS = [endorsementsContent, directoryContent];
const DOWNLOAD = { reply: contentEditionSchema.loose(), timeoutMs: 3 * MINUTE };

const checking = new Mutex();

/** Takes whatever is newer. What fails stays as it is until the next check. */
export const checkContent = (): AppThunk<Promise<void>> => (_dispatch, getState) => {
  // A demo's content is never stored, and goes when the backend turns live.
  const temporary = () => selectDemo(getState());
  if (!temporary()) CONTENTS.forEach((content) => content.dropTemporary());
  return checking.runExclusive(async () => {
    const call = { path: '/content/version', reply: contentVersionsSchema };
    const offers = await callBackend(call).catch(() => undefined);
    for (const { name, wants, install } of CONTENTS) {
      if (!offers || !(await wants(offers[name]))) continue;
      await callBackend({ path: `/content/${name}`, ...DOWNLOAD })
        .then((download) => install(download, temporary()))
        .catch(() => undefined);
    }
  });
};
