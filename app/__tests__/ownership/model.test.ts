import { brief } from '@preflight/core/briefing';
import { snapshotFromTexts } from '@preflight/core/sources';
import { DAY } from '@preflight/core/time';
import { BASE_UNITS } from '@preflight/core/units';
import { DEFAULT_MINIMUMS } from '@preflight/core/verdict';
import fc from 'fast-check';
import { join } from 'node:path';
import { startBackend } from '../backendProcess';
import { newPhone } from './phone';

// Three accounts and three installs, one an iPhone, take random steps. The model knows only what
// people chose.

const SEEDS = Number(process.env.OWNERSHIP_SEEDS ?? 3);
const STEPS = 150;
/** A run is flown in legs of this many steps, so that no one test is long on a busy machine. */
const LEG = 50;
const GRANT_DAYS = 10;
const CAMPAIGNS = 8;
const password = 'cleared for takeoff';

const airport = {
  id: 'KDEN',
  name: 'Denver',
  country: 'US',
  lat: 40,
  lon: -105,
  elevationFt: 5434,
};
const now = Date.now();
const briefing = brief(
  snapshotFromTexts({ ...airport, runways: [], frequencies: [] }, { failed: ['metar'] }, now),
  { now, minimums: DEFAULT_MINIMUMS, units: BASE_UNITS }
);

let backend;
beforeAll(async () => (backend = await startBackend(join(__dirname, 'backend.mts'))));
afterAll(() => backend.stop());

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const accountOf = (phone) => phone.see(phone.app.selectAccount)?.id;
const entriesOf = (phone) => phone.see(phone.app.selectCatalog).entries;
const repeats = (values) => new Set(values).size < values.length;
const attempt = (work) => work.catch(() => undefined);

async function newWorld(tag) {
  const phones = [];
  for (const store of ['play', 'play', 'app_store']) {
    const phone = await newPhone(backend.url, store);
    const { installToken } = await phone.app.currentSession();
    // `loose` is the briefings that were saved with no account, or whose account it deleted.
    const known = { id: await backend.ask('installOf', installToken), loose: new Set() };
    phones.push(Object.assign(phone, known, { kept: new Set() }));
  }
  const campaigns = Array.from({ length: CAMPAIGNS }, (_, index) => `${tag}code${index}`);
  for (const [index, name] of campaigns.entries()) {
    await backend.ask('campaign', {
      name,
      benefit: { unit: 'days', count: GRANT_DAYS },
      codes: { shared: name, cap: index === 1 ? 1 : undefined },
      newSubscribersOnly: index === 0,
      forIphones: [1, 2].map((number) => ({ code: `apple${name}n${number}` })),
    });
  }
  return {
    phones,
    campaigns,
    seen: await backend.ask('look', tag),
    emails: [0, 1, 2].map((index) => `${tag}${index}@example.com`),
    recoveryCodes: new Map(),
    spentMs: 0,
    /** The grants that the deletion dialog said would end: the install has had their campaign. */
    mayEnd: new Set(),
    /** "owner campaign" for each code that an owner entered, or was handed. */
    entered: new Set(),
    /** "account briefing" for each that its owner put in an account, and each that it deleted. */
    chosen: new Set(),
    deleted: new Set(),
  };
}

function handOverCodes({ entered, campaigns }, from, to) {
  for (const name of campaigns) if (entered.has(`${from} ${name}`)) entered.add(`${to} ${name}`);
}

/** Each gives the one change of owner, `[from, to]`, that it allows Pro time to make. */
const STEP = {
  async redeem({ campaigns, entered }, phone, pick) {
    const name = campaigns[pick % CAMPAIGNS];
    entered.add(`${accountOf(phone) ?? phone.id} ${name}`);
    phone.do(phone.app.draftChanged(name));
    const reply = await phone.do(phone.app.redeemDraft());
    if (reply?.outcome !== 'store') return;
    const again = await phone.app.postCode({ code: name });
    expect(again).toEqual(reply);
  },
  async signIn(world, phone, pick) {
    if (accountOf(phone)) return STEP.signOut(world, phone);
    const email = world.emails[pick % 3];
    const isNew = !world.seen.accounts.some((account) => account.email === email);
    const method = isNew || phone.unfinished === email ? 'sign-up' : 'sign-in';
    const recoveryCode = await attempt(
      phone.do(phone.app.authenticate(method, { email, password }))
    );
    if (method === 'sign-in') return undefined;
    phone.unfinished = isNew && !recoveryCode && email;
    world.recoveryCodes.set(email, recoveryCode);
  },
  async recover({ emails, recoveryCodes }, phone, pick) {
    const email = emails[pick % 3];
    const recoveryCode = recoveryCodes.get(email);
    if (accountOf(phone) || !recoveryCode) return;
    const recovery = phone.app.authenticate('recover', { email, password, recoveryCode });
    recoveryCodes.set(email, (await attempt(phone.do(recovery))) ?? recoveryCode);
  },
  async move(world, phone) {
    const id = accountOf(phone);
    if (!id) return undefined;
    const living = new Set(world.seen.accounts.map((account) => account.id));
    const orphans = [...world.chosen]
      .map((pair) => pair.split(' '))
      .flatMap(([owner, briefingId]) => (living.has(owner) ? [] : briefingId));
    const moved = await attempt(phone.do(phone.app.moveToAccount()).then(() => true));
    handOverCodes(world, phone.id, id);
    if (moved) {
      for (const briefingId of [...phone.loose, ...orphans])
        world.chosen.add(`${id} ${briefingId}`);
      phone.loose.clear();
    }
    return [phone.id, id];
  },
  signOut: (_world, phone) => phone.do(phone.app.signOut()),
  async deleteAccount(world, phone) {
    const id = accountOf(phone);
    const had = world.seen.grants.filter(({ owner_id }) => owner_id === phone.id);
    for (const grant of world.seen.grants)
      if (grant.owner_id === id && had.some(({ campaign }) => campaign === grant.campaign))
        world.mayEnd.add(grant.id);
    const own = entriesOf(phone).filter(({ userId }) => id && userId === id);
    if (await attempt(phone.do(phone.app.deleteAccount(password))))
      own.forEach((entry) => phone.loose.add(entry.id));
    return [id, phone.id];
  },
  async save({ chosen }, phone) {
    const [owner, before] = [accountOf(phone), new Set(entriesOf(phone).map(({ id }) => id))];
    expect(await phone.do(phone.app.saveBriefing(briefing))).toBe(true);
    const { id } = entriesOf(phone).find((entry) => !before.has(entry.id));
    phone.kept.add(id);
    if (owner) chosen.add(`${owner} ${id}`);
    else phone.loose.add(id);
  },
  async deleteBriefing({ deleted, phones }, phone, pick) {
    const listed = phone.see(phone.app.selectEntries);
    const entry = listed[pick % listed.length];
    if (!entry) return;
    const byItsAccount = entry.userId && entry.userId === accountOf(phone);
    if (byItsAccount) deleted.add(`${entry.userId} ${entry.id}`);
    for (const one of byItsAccount ? phones : [phone]) one.kept.delete(entry.id);
    await phone.do(phone.app.deleteBriefing(entry.id));
  },
  async lapse(world, _phone, pick) {
    const ms = (1 + (pick % 15)) * DAY;
    world.spentMs += sum(world.seen.left.map((left) => Math.min(left, ms)));
    await backend.ask('wait', ms);
  },
  offline: (_world, phone, pick) => void phone.setOnline(pick % 4 > 0),
  restart: (_world, phone) => phone.restart(),
};

const WEIGHTS = {
  redeem: 6,
  signIn: 6,
  deleteAccount: 2,
  save: 3,
  move: 3,
  deleteBriefing: 2,
  offline: 2,
};
const anyStep = fc.noBias(
  fc.record({
    name: fc.constantFrom(
      ...Object.keys(STEP).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name))
    ),
    on: fc.nat(2),
    pick: fc.nat(999),
    losesReply: fc.nat(5).map((number) => number === 0),
    catchesUp: fc.boolean(),
  })
);

/** What is wrong, in words, now that the backend holds `seen`. */
function faultsOf(world, seen, allowedMove) {
  const living = new Set([...seen.accounts, ...world.phones].map(({ id }) => id));
  // A deleted account's pending codes pass to the install that holds them.
  for (const [owner] of [...world.entered].map((pair) => pair.split(' ')))
    if (!living.has(owner)) for (const phone of world.phones) handOverCodes(world, owner, phone.id);

  const faults = [];
  const ended = world.seen.grants.filter(
    ({ id, owner_id }) => owner_id && !seen.grants.find((grant) => grant.id === id).owner_id
  );
  world.spentMs += sum(ended.map(({ leftMs }) => leftMs));
  if (ended.some(({ id }) => !world.mayEnd.has(id))) faults.push('a grant ended unannounced');
  const owned = seen.grants.filter(({ owner_id }) => owner_id);
  if (repeats(owned.map(({ owner_id, campaign }) => `${owner_id} ${campaign}`)))
    faults.push('an owner has two places in a campaign');

  if (seen.uses !== seen.grants.length) faults.push('a place was used twice, or not counted');
  const given = seen.grants.flatMap(({ store_code }) => store_code ?? []);
  const taken = seen.storeCodes.filter(
    (row) => row.taken && world.campaigns.includes(row.campaign)
  );
  if (`${given.sort()}` !== `${taken.map(({ code }) => code).sort()}`)
    faults.push('an App Store code was given twice, or lost');

  const excess = sum(seen.left) + world.spentMs - (seen.uses - given.length) * GRANT_DAYS * DAY;
  if (excess !== 0) faults.push(`${excess / DAY} days were made from nothing`);
  for (const { id, owner_id, campaign } of owned) {
    const before = world.seen.grants.find((grant) => grant.id === id)?.owner_id;
    const asked = before
      ? before === owner_id || `${[before, owner_id]}` === `${allowedMove}`
      : world.entered.has(`${owner_id} ${campaign}`);
    if (!asked) faults.push(`${campaign} reached an owner unasked`);
  }
  for (const { account_id, id, size } of seen.briefings.filter(
    (row) => !world.earlier.has(row.id)
  )) {
    if (!world.chosen.has(`${account_id} ${id}`))
      faults.push('a briefing reached an account unasked');
    if (size === 0 && !world.deleted.has(`${account_id} ${id}`))
      faults.push('a briefing left an account unasked');
  }
  for (const phone of world.phones) {
    const listed = new Set(entriesOf(phone).map(({ id }) => id));
    if ([...phone.kept].some((id) => !listed.has(id))) faults.push('a phone lost a briefing');
  }
  return faults;
}

describe.each(Array.from({ length: SEEDS }, (_, seed) => seed))(
  'time is neither lost nor doubled, and nothing changes owner unasked: seed %i',
  (seed) => {
    const tag = `s${seed}x`;
    let world;
    beforeAll(async () => {
      world = await newWorld(tag);
      world.earlier = new Set(world.seen.briefings.map(({ id }) => id));
    });
    const story = [];
    const reconnects = [0, 1, 2].map((on) => ({ name: 'offline', on, pick: 1, catchesUp: true }));
    const steps = fc.sample(anyStep, { seed, numRuns: STEPS });
    const starts = Array.from({ length: STEPS / LEG }, (_, leg) => leg * LEG);

    test.each(starts)('from step %i', async (start) => {
      // No phone stays offline for a whole run.
      for (const step of [...steps.slice(start, start + LEG), ...reconnects]) {
        const phone = world.phones[step.on];
        story.push(`${step.name} on ${step.on}${step.losesReply ? ', reply lost' : ''}`);
        phone.losesReply = step.losesReply;
        const allowedMove = await STEP[step.name](world, phone, step.pick);
        await phone.untilIdle();
        phone.losesReply = false;
        if (step.catchesUp) await phone.catchUp();

        const seen = await backend.ask('look', tag);
        const faults = faultsOf(world, seen, allowedMove);
        if (faults.length > 0) throw new Error(`${faults.join('; ')}, after:\n${story.join('\n')}`);
        world.seen = seen;
      }
    });

    test('the run used codes, an App Store code and briefings', () => {
      expect(world.seen.uses).toBeGreaterThan(3);
      expect(world.seen.grants.some(({ store_code }) => store_code)).toBe(true);
      expect(world.chosen.size).toBeGreaterThan(3);
    });
  }
);
