import { brief } from '@preflight/core/briefing';
import { snapshotFromTexts } from '@preflight/core/sources';
import { BASE_UNITS } from '@preflight/core/units';
import { DEFAULT_MINIMUMS } from '@preflight/core/verdict';
import * as disk from '@dr.pogodin/react-native-fs';
import { accountChanged } from '@store/account';
import { releaseAccount } from '@store/account/followSession';
import { selectEntries } from '@store/history';
import { deleteBriefing, noteSignedIn, openBriefing, saveBriefing } from '@store/history/actions';
import { changeCatalog, openCatalog } from '@store/history/files';
import { openStore } from '@store/index';
import { retryFailedSaves } from '@store/storage';

const airport = {
  id: 'KDEN',
  name: 'Denver',
  country: 'US',
  lat: 39.86,
  lon: -104.67,
  elevationFt: 5434,
  runways: [],
  frequencies: [],
};
const snapshot = snapshotFromTexts(airport, { failed: ['metar'] }, Date.now());
const briefing = brief(snapshot, {
  now: Date.now(),
  minimums: DEFAULT_MINIMUMS,
  units: BASE_UNITS,
});

async function launch() {
  const { store } = await openStore();
  store.dispatch(accountChanged(null));
  await store.dispatch(openCatalog());
  return { dispatch: store.dispatch, listed: () => selectEntries(store.getState()) };
}

beforeEach(() => disk.files.clear());

test('briefings saved at once all open after a restart, and a deleted one leaves no file', async () => {
  const before = await launch();
  await Promise.all(['a', 'b', 'c'].map((text) => before.dispatch(saveBriefing(briefing, text))));
  const { dispatch, listed } = await launch();
  const opened = await Promise.all(listed().map(({ id }) => dispatch(openBriefing(id))));
  expect(opened.map(({ aiText }) => aiText).sort()).toEqual(['a', 'b', 'c']);
  expect(opened[0]).toMatchObject({ goNoGo: 'INCOMPLETE', minimums: DEFAULT_MINIMUMS });

  await dispatch(deleteBriefing(opened[0].id));
  expect((await launch()).listed()).toHaveLength(2);
  expect([...disk.files.keys()].filter((path) => path.includes('briefing-'))).toHaveLength(2);
});

test('a full disk fails the save, and an index that was not written can be written later', async () => {
  const { dispatch, listed } = await launch();
  const write = disk.writeFile.getMockImplementation();
  disk.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));
  expect(await dispatch(saveBriefing(briefing))).toBe(false);
  expect(listed()).toEqual([]);

  disk.writeFile.mockImplementationOnce(write).mockRejectedValueOnce(new Error('ENOSPC'));
  expect(await dispatch(saveBriefing(briefing))).toBe(false);
  await retryFailedSaves();
  expect((await launch()).listed()).toHaveLength(1);
});

test("an account's briefings are readable after sign-out, hidden from the next, and kept on deletion", async () => {
  const { dispatch, listed } = await launch();
  const signIn = (id) => (
    dispatch(accountChanged({ id, email: `${id}@example.com` })),
    dispatch(noteSignedIn(id))
  );
  await signIn('first');
  await dispatch(saveBriefing(briefing));
  dispatch(accountChanged(null));
  expect(listed()).toHaveLength(1);

  await signIn('second');
  expect(listed()).toEqual([]);
  dispatch(accountChanged(null));
  expect(listed()).toEqual([]);

  await signIn('first');
  await dispatch(releaseAccount('first', true));
  await signIn('third');
  expect(listed()).toMatchObject([{ userId: undefined, synced: false }]);
});

test("signed out, a deletion removes only this phone's copy, which the account fetches again", async () => {
  const { dispatch, listed } = await launch();
  dispatch(accountChanged({ id: 'first', email: 'first@example.com' }));
  await dispatch(noteSignedIn('first'));
  await dispatch(saveBriefing(briefing));
  await dispatch(changeCatalog((catalog) => ({ ...catalog, revisions: { first: 7 } })));
  dispatch(accountChanged(null));
  await dispatch(deleteBriefing(listed()[0].id));
  const { entries, deletions, revisions } = await dispatch(openCatalog());
  expect([entries, deletions, revisions]).toEqual([[], [], {}]);
});
