import {
  DocumentDirectoryPath,
  exists,
  moveFile,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { TextStorage } from './textStorage';

const pathOf = (name: string) => `${DocumentDirectoryPath}/${name.replace(/[^\w.-]/g, '_')}.json`;
const draftOf = (name: string) => `${pathOf(name)}.new`;

async function removeIfThere(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

async function publishDraft(name: string): Promise<void> {
  // iOS refuses to move a file onto another.
  await removeIfThere(pathOf(name));
  await moveFile(draftOf(name), pathOf(name));
}

/** A file is written beside the old one and then moved in, so a cut-off write loses nothing. */
export const fileStorage: TextStorage = {
  async getItem(name) {
    if (!(await exists(pathOf(name)))) {
      if (!(await exists(draftOf(name)))) return null;
      await publishDraft(name);
    }
    return readFile(pathOf(name), 'utf8');
  },
  async setItem(name, text) {
    await removeIfThere(draftOf(name));
    await writeFile(draftOf(name), text, 'utf8');
    await publishDraft(name);
  },
  async removeItem(name) {
    await removeIfThere(draftOf(name));
    await removeIfThere(pathOf(name));
  },
};
