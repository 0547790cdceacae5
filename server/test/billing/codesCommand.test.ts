import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Command } from 'commander';
import Papa from 'papaparse';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { register } from '../../src/cli/verbs/codes';
import { startStack, stoppedClock } from '../support';
import { installToken } from '../support/callers';
import { runCommand } from '../support/command';

let folder, stack;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'preflight-'));
  vi.stubEnv('DATA_DIR', folder).stubEnv('DATABASE_URL', '');
  stack = await startStack({
    clock: stoppedClock(),
    database: 'exclusive',
    env: { DATA_DIR: folder },
  });
});
afterAll(async () => {
  vi.unstubAllEnvs();
  await stack.close();
  await rm(folder, { recursive: true });
});

async function codes(line, ...more) {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  const program = new Command().exitOverride().configureOutput({ writeErr() {} });
  register(program);
  try {
    await program.parseAsync(['codes', ...line.split(' '), ...more], { from: 'user' });
    return log.mock.calls.join('\n');
  } finally {
    log.mockRestore();
  }
}

async function exported(...args) {
  const { code, stdout } = await runCommand(['codes', 'export', ...args]);
  expect(code).toBe(0);
  return stdout.trimEnd().split('\n');
}

async function redeem(code, store) {
  const token = await installToken(stack);
  const { body } = await stack.call('POST', '/offers/redeem', { token, body: { code, store } });
  return body.reason ?? body.outcome;
}

it('creates, exports, withdraws and reports a batch while the server runs', async () => {
  expect(await codes('create School --months 3 --batch 5,002')).toMatch('5,002 codes');
  const [heading, ...rows] = await exported('school');
  const batch = rows.map((row) => row.split(',')[0]);
  expect(heading).toBe('code,link,uses,cap,withdrawn,label,redeemed,via');
  expect(new Set(batch).size).toBe(5002);
  expect(batch.join('')).toMatch(/^([^O0I1LS5Z2B8-]{4}-\w{4}-\w{4})+$/);

  expect(await redeem(batch[0])).toBe('granted');
  await codes('withdraw school --code', batch[1].toLowerCase());
  expect([await redeem(batch[1]), await redeem(batch[2])]).toEqual(['withdrawn', 'granted']);
  expect(await exported('school', '--unused')).toHaveLength(1 + 4999);
  expect(JSON.parse(await codes('report school --json'))).toMatchObject({
    grants: '3 months',
    uses: 2,
    left: 4999,
    days: [{ uses: 2 }],
  });

  await codes('withdraw SCHOOL');
  expect(await redeem(batch[3])).toBe('withdrawn');
  expect(await codes('list')).toMatch(/school +withdrawn +3 months/);
});

it('takes dates as people write them, and the last day is included', async () => {
  await codes(
    'create show --year --code Fly-In --cap 2 --starts 2098-07-26T18:00-05:00 --ends',
    '1 Aug 2098'
  );
  await codes('add show --code FLY-OUT');
  expect(JSON.parse(await codes('report show --json'))).toMatchObject({
    status: 'not started',
    startsAt: '2098-07-26T23:00:00.000Z',
    endsAt: '2098-08-02T00:00:00.000Z',
    codes: 2,
    left: null,
  });
});

it.each([
  [
    'apple',
    'AAAA1111,https://apps.apple.com/redeem?ctx=offercodes&id=1&code=AAAA1111\n',
    'AAAA1111',
  ],
  [
    'titled',
    '\ufeffSpring codes;\r\nNo.;Promotion code\r\n\r\n1; bbbb2222 \r\n2;CCCC3333\r\n',
    'BBBB2222',
  ],
  ['lookalike', 'DDDD4444\nCODE-1234\nEEEE5555\n', 'DDDD4444'],
  ['joined', 'id,promo_code\n1,FFFF6666\n', 'FFFF6666'],
])("registers a store's file: %s", async (name, text, code) => {
  const path = join(folder, `${name}.csv`);
  await writeFile(path, text);
  await codes(`create ${name} --trial 30 --store play --file`, path);
  expect(await redeem(code, 'play')).toBe('store');
});

const csv = async (name, text) => {
  await writeFile(join(folder, name), text);
  return join(folder, name);
};
const labelsOf = async (name) =>
  Papa.parse((await exported(name)).join('\n'), { header: true }).data.sort((a, b) =>
    a.label.localeCompare(b.label)
  );

it('gives each member a labelled code, and exports the day that it was redeemed', async () => {
  const members =
    '\ufeffMembers\r\nNo.;First name;Last name\r\n1; Ann ;Lee\r\n\r\n2;Zoë;"O;Neil"\r\n3;=1+1;\r\n';
  await codes('create club --year --labels', await csv('club.csv', members));
  expect(
    await codes('add club --no-heading --labels', await csv('more.csv', 'Ann Lee\nBo,Chen\n'))
  ).toMatch(/Added 1 code.*\nLeft out 1/);
  const [, ann] = await labelsOf('club');
  expect(await redeem(Object.values(ann).join(','))).toBe('granted');
  expect(await labelsOf('club')).toMatchObject([
    { label: "'=1+1", redeemed: '' },
    { label: 'Ann Lee', redeemed: '2027-03-10', via: 'app' },
    { label: 'Bo Chen', redeemed: '' },
    { label: 'Zoë O;Neil', redeemed: '' },
  ]);
});

it('labels codes from an edited export, or from two bare columns', async () => {
  await codes('create later --year --batch 2');
  const [heading, first, second] = await exported('later');
  const edited = [heading, first.replace(/,,,$/, ',Ann,,'), second].join('\n');
  expect(await codes('label later', await csv('edited.csv', edited))).toMatch('Labelled 1 code');
  const bare = `${second.split(',')[0].toLowerCase()},Bo\nNOSUCH,Cy\n`;
  expect(await codes('label later', await csv('bare.csv', bare))).toMatch(/1 code.*\nLeft out 1/);
  expect((await labelsOf('later')).map(({ label }) => label)).toEqual(['Ann', 'Bo']);
});

it('shows the first labels, and gives a new code for a withdrawn one', async () => {
  const list = await csv('roles.csv', 'Name,Role\nAnn Lee,Student\nBo Chen,Student\n');
  expect(await codes('create roles --year --labels', list)).toBe(
    'Added 2 codes to "roles".\nThe list has 2, starting with "Ann Lee", "Bo Chen".'
  );
  await codes('withdraw roles --code', (await labelsOf('roles'))[0].code);
  expect(await codes('add roles --labels', list)).toMatch(/Added 1 code.*\nLeft out 1/);
  expect(await codes('add roles --labels', list)).toMatch('Added 0 codes');
});

it('creates nothing from a list whose first row is unclear, until it is told', async () => {
  const list = await csv('unclear.csv', 'Ann\nBo\n');
  await expect(codes('create unclear --year --labels', list)).rejects.toThrow('--no-heading');
  expect(await codes('create unclear --year --no-heading --labels', list)).toMatch('Added 2');
});

it('pairs App Store codes with a campaign, and exports and prints https links', async () => {
  const list = await csv('both.csv', 'Name\n<b>Ann</b> & co\nBo\nCy\n');
  await codes('create both --year --labels', list, '--title', '<i>Skyline</i>');
  const apple = await csv('paired.csv', 'PAIRED11,https://apps.apple.com/redeem?code=PAIRED11\n');
  expect(await codes('add both --app-store-codes', apple)).toMatch('Added 1 code');
  expect(await codes('add both --app-store-codes', apple)).toMatch('Left out 1');
  await expect(codes('cards both')).rejects.toThrow('Set PUBLIC_URL');

  vi.stubEnv('PUBLIC_URL', 'https://preflight.example/');
  onTestFinished(() => void vi.stubEnv('PUBLIC_URL', ''));
  const [ann, bo, cy] = await labelsOf('both');
  expect(ann.link).toBe(`https://preflight.example/r/${ann.code}`);
  expect([await redeem(bo.link, 'app_store'), await redeem(cy.link)]).toEqual(['store', 'granted']);
  expect((await labelsOf('both')).map(({ via }) => via)).toEqual(['', 'app_store', 'app']);
  expect(await codes('report both')).toMatch(/^both .* 3 +2 +1 +run out$/m);

  const sheet = await codes('cards both');
  expect(sheet.match(/<article>/g)).toHaveLength(1);
  expect(sheet).toMatch(/&#60;b&#62;Ann[^]*1 year of Preflight Pro[^]*&#60;i&#62;Skyline/);
  expect(sheet).not.toMatch(/<i>|<b>Ann/);
});

it('finds a campaign however its name is spaced', async () => {
  await codes('create --year --batch 1', ' Air  Show ');
  expect(await codes('report', 'AIR SHOW')).toMatch(/^air show +open/m);
});

it('says which codes of a file it left out', async () => {
  const path = join(folder, 'repeats.csv');
  await writeFile(path, 'GGGG7777\ngggg-7777\nHHHH8888\n');
  expect(await codes('create repeats --year --file', path, '--store', 'App Store')).toMatch(
    /Added 2 codes.*\nLeft out 1/
  );
});

it('exports no cell that a spreadsheet would run', async () => {
  expect(await codes('create sheet --year --code=-a1-b2')).toMatch('the code A1-B2');
  expect((await exported('sheet'))[1]).toBe('A1-B2,preflight://redeem?code=A1-B2,0,,false,,,');
});

it.each([
  ['create x --code ABCD', /Say what the codes grant/],
  ['create x --year', /Say which codes/],
  ['create x --year --code AB', /at least 4/],
  ['create x --year --code test-once', /exists already/],
  ['create x --year --batch 100001', /100,000 or less/],
  ['create x --year --code =SUM(A1)', /only letters and digits/],
  ['create x --year --code ABCD --store amazon', /app_store or play/],
  ['create x --year --batch 2 --store play', /makes its own codes/],
  ['create x --year --batch 2 --ends 03/04/2098', /could be 2098-0.-0. or 2098/],
  ['create x --year --batch 2 --ends 2098-08-01T18:00', /time with its zone/],
  ['create x --year --batch 2 --ends 2020-01-01', /in the past/],
  ['create x --year --batch 2 --starts 2099-01-01 --ends 2098-01-01', /before it starts/],
  ['withdraw x', /no campaign named "x"/],
])('refuses "%s", and leaves nothing behind', async (line, message) => {
  await expect(codes(line)).rejects.toThrow(message);
  expect(await codes('list')).not.toMatch(/^x /m);
});
