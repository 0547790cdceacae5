import { readdirSync } from 'node:fs';
import { join } from 'node:path';

// Each sample is all that one release kept on a phone. Mend the app to open it, never the sample.
const SAMPLES = readdirSync(join(__dirname, 'samples'));

/** The first release's minimums become the first set, and Brief opens on the home airport. */
const fieldsOf = ({ _persist, minimums, briefed, ...fields }) => ({
  ...fields,
  ...(minimums && { minimumSets: [{ name: 'Personal', minimums }] }),
});

test.each(SAMPLES)('%s opens whole', async (name) => {
  jest.resetModules();
  const sample = require(`./samples/${name}`);
  const { everythingStored, putOnPhone } = require('./storedState');
  await putOnPhone(sample);
  const fileNamed = (file) => sample.files[`/documents/${file}.json`];

  const { store, flush } = await require('@store/index').openStore();
  const { dispatch, getState } = store;
  const stateByRow = { ...getState(), routes: getState().planning };
  for (const [rowName, row] of Object.entries(sample.databases.preflight))
    expect(stateByRow[rowName]).toMatchObject(fieldsOf(row));

  const { settings } = sample.databases.preflight;
  expect(require('@store/briefing').selectBriefingRequest(getState(), 0)).toMatchObject({
    ...(settings.minimums && { minimums: settings.minimums, defaults: false }),
    units: { length: settings.units.height, ...settings.units },
  });

  const { selectEntries, selectLogStatus } = require('@store/logbook');
  const { readStoredLogbook } = require('@store/logbook/actions');
  await dispatch(readStoredLogbook());
  expect(selectLogStatus(getState())).toBe('whole');
  // Beside each page of flights there may be the list of its ids.
  const pages = Object.values(sample.databases['preflight-logbook']).filter(
    (row) => !Array.isArray(row)
  );
  expect(selectEntries(getState())).toMatchObject(pages.flatMap(({ entries }) => entries));

  const { restoreSnapshots } = require('@store/briefing/actions');
  const { cachedIds } = getState().briefing;
  for (const id of cachedIds)
    expect(await dispatch(restoreSnapshots([id]))).toMatchObject([
      fileNamed(`briefing-${id}`).snapshot,
    ]);

  const { readSavedBriefing, restoreRoutes } = require('@store/planning/actions');
  await dispatch(restoreRoutes());
  const { snapshot } = fileNamed('last-route');
  expect(getState().planning).toMatchObject({
    last: snapshot,
    kneeboard: fileNamed('kneeboard-route')?.snapshot ?? snapshot,
  });
  const routeIds = Object.keys(sample.files).flatMap(
    (path) => /saved-route-(.+)\.json/.exec(path)?.[1] ?? []
  );
  for (const id of routeIds)
    expect(await dispatch(readSavedBriefing({ id }))).toMatchObject(
      fileNamed(`saved-route-${id}`).snapshot
    );

  const { openCatalog, readBriefing } = require('@store/history/files');
  const catalog = await dispatch(openCatalog());
  expect(catalog).toMatchObject(fileNamed('history'));
  for (const { id } of catalog.entries)
    expect((await readBriefing(id)).saved).toMatchObject(fileNamed(`briefing-${id}`));

  const [sessions] = Object.values(sample.keychain);
  expect(await require('@network/session').currentSession()).toEqual(sessions[sessions.using]);

  await flush();
  expect(require('@store/storage/problems').storageProblems()).toEqual({});
  expect(Object.keys(sample.files)).toHaveLength(
    cachedIds.length +
      catalog.entries.length +
      routeIds.length +
      (fileNamed('kneeboard-route') ? 3 : 2)
  );
  expect((await everythingStored()).files).toEqual(sample.files);
});

test("a code that release 1.0 left pending is its account's, and waits for it", async () => {
  jest.resetModules();
  const sample = JSON.parse(JSON.stringify(require('./samples/phone-1.0.json')));
  const { billing, account } = sample.databases.preflight;
  billing.pending = [{ code: 'FLY2027', shown: 'FLY-2027', trouble: 'No connection.' }];
  await require('./storedState').putOnPhone(sample);
  const { store } = await require('@store/index').openStore();
  const pendingFor = (who) => {
    store.dispatch(require('@store/account').accountChanged(who));
    return store.getState().billing.pending;
  };
  expect(pendingFor(null)).toEqual([]);
  expect(pendingFor({ id: 'another', email: 'another@example.com' })).toEqual([]);
  expect(pendingFor(account.account)).toEqual(billing.pending);
});

test("release 1.1's Pro and pending codes stay with their owners", async () => {
  jest.resetModules();
  const sample = JSON.parse(JSON.stringify(require('./samples/phone-1.1.json')));
  const { billing } = sample.databases.preflight;
  billing.pending = [{ code: 'FLY2027', shown: 'FLY-2027', trouble: 'No connection.' }];
  billing.parked.install = { draft: '', pending: [{ code: 'SKY2027', shown: 'SKY-2027' }] };
  await require('./storedState').putOnPhone(sample);
  const { store } = await require('@store/index').openStore();
  const { entitlement, pending } = billing;
  expect(store.getState().billing).toMatchObject({ entitlement, pending });
  store.dispatch(require('@store/account').accountChanged(null));
  expect(store.getState().billing.pending).toEqual(billing.parked.install.pending);
});
