import { files, readFile, writeFile } from '@dr.pogodin/react-native-fs';
import { configureStore, createSlice } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { z } from 'zod';
import { persisted } from '@store/storage/persisted';
import { files as storage, retryFailedSaves } from '@store/storage';
import { storageProblems } from '@store/storage/problems';

const notes = createSlice({
  name: 'notes',
  initialState: { list: [] },
  reducers: { added: (state, { payload }) => void state.list.push(payload) },
});

const pathOf = (name) => `/documents/${name}.json`;
const stored = (version, fields) => JSON.stringify({ ...fields, _persist: { version } });

async function open(name, migrations = []) {
  const schema = z.object({ list: z.array(z.string()) });
  const store = configureStore({
    reducer: persisted(notes.reducer, { name, schema, migrations, storage }),
    middleware: () => [],
  });
  let persistor;
  await new Promise((resolve) => (persistor = persistStore(store, null, resolve)));
  await persistor.flush();
  const add = async (note) => {
    store.dispatch(notes.actions.added(note));
    await persistor.flush();
  };
  return { add, list: () => store.getState().list };
}

test('what was saved is there after a restart', async () => {
  await (await open('plain')).add('first');
  expect((await open('plain')).list()).toEqual(['first']);
});

test('an older format is migrated', async () => {
  files.set(pathOf('old'), stored(1, { text: 'a,b' }));
  const { list } = await open('old', [({ text }) => ({ list: text.split(',') })]);
  expect(list()).toEqual(['a', 'b']);
});

test.each([
  ['cut', '{"list":["fir'],
  ['misshapen', stored(1, { list: [7] })],
])('%s data is set aside whole before anything is written', async (name, text) => {
  files.set(pathOf(name), text);
  await (await open(name)).add('new');
  expect([...files].find(([path]) => path.includes(`${name}.unreadable`))[1]).toBe(text);
  expect(storageProblems()[name]).toBe('setAside');
});

test('data from a later release is left alone', async () => {
  const text = stored(2, { list: ['later'] });
  files.set(pathOf('later'), text);
  await (await open('later')).add('new');
  expect(files.get(pathOf('later'))).toBe(text);
  expect(storageProblems().later).toBe('locked');
});

test('data that the phone fails to read is left alone', async () => {
  const text = stored(1, { list: ['kept'] });
  files.set(pathOf('busy'), text);
  readFile.mockRejectedValueOnce(new Error('EIO'));
  await (await open('busy')).add('new');
  expect(files.get(pathOf('busy'))).toBe(text);
});

test('a save on a full phone is reported, keeps the old data, and can be tried again', async () => {
  const { add } = await open('full');
  await add('first');
  writeFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await add('second');
  expect(storageProblems().full).toBe('unsaved');
  expect(JSON.parse(files.get(pathOf('full'))).list).toEqual(['first']);

  await retryFailedSaves();
  expect(storageProblems().full).toBeUndefined();
  expect((await open('full')).list()).toEqual(['first', 'second']);
});

test('a write cut off before its last step is finished at the next start', async () => {
  files.set(`${pathOf('moved')}.new`, stored(1, { list: ['whole'] }));
  expect((await open('moved')).list()).toEqual(['whole']);
});
