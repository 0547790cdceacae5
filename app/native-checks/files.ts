import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const appFolder = join(import.meta.dirname, '..');

export const read = (path) => readFileSync(join(appFolder, path), 'utf8');

/** The project's own files under a folder of the app, by the end of their names. */
export const filesIn = (folder, ending) =>
  readdirSync(join(appFolder, folder), { recursive: true, encoding: 'utf8' })
    .filter((path) => ending.test(path) && !/(^|\/)(build|Pods)\//.test(path))
    .map((path) => `${folder}/${path}`);

export const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
