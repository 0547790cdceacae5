import { fsyncSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openDatabase } from '../../src/db';

vi.mock('node:fs', async (importOriginal) => {
  const fs = await importOriginal();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

test('a commit to the built-in database waits for the disk', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'preflight-'));
  const db = await openDatabase({ DATA_DIR: folder }, 'exclusive');
  onTestFinished(async () => {
    await db.destroy();
    await rm(folder, { recursive: true });
  });
  await db.transaction().execute(async (trx) => {
    await trx
      .insertInto('source_states')
      .values({ source: 'x', next_poll_at: new Date(0) })
      .execute();
    fsyncSync.mockClear();
  });
  expect(fsyncSync).toHaveReturned();
});
