import { MINUTE, SECOND } from '@preflight/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../src/db';
import { Mirror } from '../../src/sources/mirror';
import { stoppedClock } from '../support';
import { blankDatabase } from '../support/blankDatabase';

/** Two instances of one source. Each can be cut off from the database, and has its own `poll`. */
async function twoInstances() {
  const clock = stoppedClock();
  const database = await openDatabase({}, blankDatabase());
  onTestFinished(() => database.destroy());
  const [first, second] = [1, 2].map(() => {
    const instance = { isCutOff: false, poll: async () => {} };
    const db = database.withPlugin({
      transformQuery({ node }) {
        if (instance.isCutOff) throw new Error('The connection is lost.');
        return node;
      },
      transformResult: async ({ result }) => result,
    });
    const source = {
      name: 'daily',
      service: 'The service',
      intervalMs: 1000 * MINUTE,
      retryMs: 3 * MINUTE,
      maxAgeMs: 2000 * MINUTE,
      poll: (poll) => instance.poll(poll),
    };
    const mirror = new Mirror(source, { db, env: {}, clock, log: { warn() {} } });
    return Object.assign(instance, { mirror });
  });
  return { clock, first, second };
}

/** A load that saves its grant, and then waits to be let go. */
async function startLoad(instance) {
  let letGo;
  const granted = new Promise((resolve) => {
    instance.poll = async ({ save, saveAll }) => {
      await save({ memo: { grant: 'the only one today' } });
      await new Promise((go) => resolve((letGo = go)));
      await saveAll([['KDEN', ['closed']]]);
    };
  });
  const tick = instance.mirror.tick();
  await granted;
  return () => (letGo(), tick);
}

const refused = () => Promise.reject(new Error('One file a day.'));

test("an instance that was cut off does not end the other's first load", async () => {
  const { clock, first, second } = await twoInstances();
  const finishLoad = await startLoad(first);
  Object.assign(second, { isCutOff: true, poll: refused });
  await second.mirror.tick();
  second.isCutOff = false;
  clock.advance(SECOND);
  await second.mirror.tick();

  await finishLoad();
  clock.advance(MINUTE);
  await second.mirror.tick();
  for (const { mirror } of [first, second]) {
    expect(mirror.entries.get('KDEN')).toEqual(['closed']);
    expect([mirror.status().ok, mirror.isSaved]).toEqual([true, true]);
  }
});

test('an instance keeps the grant that it got while cut off, until it has loaded the file', async () => {
  const { clock, first, second } = await twoInstances();
  second.isCutOff = true;
  second.poll = ({ save }) => save({ memo: { grant: 'the only one today' } }).then(refused);
  await second.mirror.tick();
  first.poll = refused;
  await first.mirror.tick();

  second.isCutOff = false;
  second.poll = ({ memo, saveAll }) => (memo().grant ? saveAll([['KDEN', ['closed']]]) : refused());
  for (let minute = 0; minute < 4; minute++) {
    clock.advance(MINUTE);
    for (const { mirror } of [second, first]) await mirror.tick();
  }
  for (const { mirror } of [first, second]) {
    expect(mirror.entries.get('KDEN')).toEqual(['closed']);
    expect([mirror.status().ok, mirror.isSaved]).toEqual([true, true]);
  }
});
