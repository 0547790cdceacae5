const flight = Object.values(require('./samples/phone-1.0.json').databases['preflight-logbook'])[0]
  .entries[0];
const flights = (count, from = 0, remarks = '') =>
  Array.from({ length: count }, (_, index) => ({ ...flight, id: String(from + index), remarks }));
const row = (entries, version = 1) => JSON.stringify({ version, entries });
const ids = (entries) => JSON.stringify(entries.map(({ id }) => id));

let mockRows;
let mockDatabase;
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: (name) =>
    name === 'preflight-logbook' ? mockDatabase : { getItem: async () => null, setItem() {} },
}));

beforeEach(() => {
  mockRows = new Map();
  mockDatabase = {
    getAllKeys: async () => [...mockRows.keys()].reverse(),
    getItem: jest.fn(async (key) => mockRows.get(key) ?? null),
    setItem: jest.fn(async (key, text) => void mockRows.set(key, text)),
    setMany: jest.fn(async (rows) => Object.entries(rows).forEach((one) => mockRows.set(...one))),
    removeItem: async (key) => void mockRows.delete(key),
  };
});

async function launch() {
  jest.resetModules();
  const { store } = await require('@store/index').openStore();
  const { selectEntries, selectLogStatus } = require('@store/logbook');
  const {
    deleteEntry,
    markRestored,
    readStoredLogbook,
    saveEntries,
  } = require('@store/logbook/actions');
  const read = () => store.dispatch(readStoredLogbook());
  await read();
  return {
    read,
    save: (entries) => store.dispatch(saveEntries(entries)),
    markRestored: () => store.dispatch(markRestored()),
    remove: (id) => store.dispatch(deleteEntry(id)),
    entries: () => selectEntries(store.getState()),
    status: () => selectLogStatus(store.getState()),
    problems: require('@store/storage/problems').storageProblems,
  };
}

test('a long logbook is read back whole and in order, from rows far below 2 MB', async () => {
  const log = flights(1250, 0, '\u0001'.repeat(1000));
  await (await launch()).save(log);
  expect(Math.max(...[...mockRows.values()].map((text) => text.length))).toBeLessThan(1_000_000);
  const { status, entries } = await launch();
  expect(status()).toBe('whole');
  expect(entries()).toEqual(log);
});

test('adding, editing or deleting a flight writes one page', async () => {
  const { save, remove } = await launch();
  await save(flights(300));
  mockDatabase.setMany.mockClear();
  await save(flights(1, 300));
  await save(flights(1, 100, 'edited'));
  await remove('0');
  expect(mockDatabase.setMany.mock.calls.flatMap(([rows]) => Object.entries(rows))).toEqual([
    ['3', row(flights(1, 300))],
    ['ids.3', ids(flights(1, 300))],
    ['1', row([...flights(1, 100, 'edited'), ...flights(99, 101)])],
    ['ids.1', ids(flights(100, 100))],
    ['0', row(flights(99, 1))],
    ['ids.0', ids(flights(99, 1))],
  ]);
});

test.each([
  ['cut short', '{"version":1,"entr', 'setAside', /^1\.unreadable-/],
  ['misshapen', row([{ ...flight, totalHr: 'two' }]), 'setAside', /^1\.unreadable-/],
  ['from a later release', row([], 2), 'locked', /^1$/],
])(
  'a row that is %s is kept and reported, and new flights go past it',
  async (_name, text, problem, keptAs) => {
    mockRows.set('0', row(flights(5))).set('1', text);
    const log = await launch();
    expect(log.status()).toBe('partial');
    expect(log.entries()).toEqual(flights(5));
    expect(log.problems()).toEqual({ 'logbook page 1': problem });

    await log.save(flights(150, 5));
    expect([...mockRows].find(([, stored]) => stored === text)[0]).toMatch(keptAs);
    expect([...mockRows.keys()].slice(-4)).toEqual(['2', '3', 'ids.2', 'ids.3']);
    const restarted = await launch();
    expect(restarted.status()).toBe('partial');
    expect(restarted.entries()).toEqual(flights(155));
  }
);

test('a logbook is whole again once the pilot has restored a damaged row', async () => {
  mockRows.set('0', '{"version":1,"entr');
  const log = await launch();
  await log.save(flights(5));
  await log.markRestored();
  const restarted = await launch();
  expect([log.status(), restarted.status()]).toEqual(['whole', 'whole']);
  expect(restarted.entries()).toEqual(flights(5));
  expect([...mockRows.values()]).toContain('{"version":1,"entr');
});

test.each([
  ['this release', async () => (await launch()).save(flights(5))],
  ['1.1', () => mockRows.set('0', row(flights(5))) && launch()],
])('a damaged row of %s counts as restored when its last flight is back', async (_name, store) => {
  await store();
  mockRows.set('0', '{"version":1,"entr');
  const log = await launch();
  await log.save([...flights(4), ...flights(3, 10)]);
  expect([log.status(), (await launch()).status()]).toEqual(['partial', 'partial']);
  await log.save(flights(1, 4));
  expect(log.status()).toBe('whole');
  await log.remove('2');
  expect((await launch()).status()).toBe('whole');
  expect([...mockRows.values()]).toContain('{"version":1,"entr');
});

test('flights whose remarks outgrow their row move to another', async () => {
  const log = await launch();
  await log.save(flights(10));
  const edited = flights(10, 0, '\u0001'.repeat(50_000));
  await log.save(edited);
  expect(Math.max(...[...mockRows.values()].map((text) => text.length))).toBeLessThan(1_000_000);
  expect((await launch()).entries()).toEqual(edited);
});

test('a row that the phone failed to read can be read again, and then written', async () => {
  mockRows.set('0', row(flights(5)));
  mockDatabase.getItem.mockRejectedValueOnce(new Error('EIO'));
  const log = await launch();
  expect(log.status()).toBe('partial');
  await log.read();
  expect([log.status(), log.problems()]).toEqual(['whole', {}]);
  await log.remove('0');
  expect((await launch()).entries()).toEqual(flights(4, 1));
});

test('an import is stored in one transaction, and a failed one changes nothing', async () => {
  const log = await launch();
  await log.save(flights(5));
  mockDatabase.setMany.mockClear().mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(log.save(flights(300, 5))).rejects.toThrow();
  expect(mockDatabase.setMany).toHaveBeenCalledTimes(1);
  expect(log.entries()).toEqual(flights(5));
  expect((await launch()).entries()).toEqual(flights(5));
});

test('two saves at once both last', async () => {
  const log = await launch();
  await Promise.all([log.save(flights(1)), log.save(flights(1, 1))]);
  expect((await launch()).entries()).toEqual(flights(2));
});
