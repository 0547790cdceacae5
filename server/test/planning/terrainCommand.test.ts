import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Fastify from 'fastify';
import { afterAll, expect, it } from 'vitest';
import { runCommand } from '../support/command';
import { geoTiff, hgt, newFolder } from './terrainFiles';

const scratch = await newFolder();
const tile = geoTiff(37, -106, 2000);
const archive = Fastify()
  .get('/300darcsec/max/W120/30N120W_20101117_gmted_max300.tif', async () => tile)
  .get('/300darcsec/max/W090/30N090W_20101117_gmted_max300.tif', async () =>
    tile.subarray(0, 60_000)
  );
const TERRAIN_URL = await archive.listen({ host: '127.0.0.1', port: 0 });

const terrain = (TERRAIN_DIR, ...args) =>
  runCommand(['terrain', ...args], { env: { TERRAIN_URL, TERRAIN_DIR } });

afterAll(async () => {
  await archive.close();
  await rm(scratch, { recursive: true });
});

it('downloads whole tiles only, and does not fetch one twice', async () => {
  const folder = join(scratch, 'downloaded');
  const first = await terrain(folder, '30n120w', '30N090W', '50N150W');
  expect(first.code).toBe(1);
  expect(first.stdout).toMatch(
    /\[1\/3\] 30N120W\S+ added\n\[2\/3\] \S+ not added: it is cut short\n\[3\/3\] \S+ not added.*404/
  );
  expect(await readdir(folder)).toEqual(['30N120W_20101117_gmted_max300.tif']);
  expect((await terrain(folder, '30N120W')).stdout).toContain('already there');
});

it('copies from a folder, and leaves out what would hide peaks', async () => {
  const files = {
    'N37W106.hgt': hgt(() => 1000),
    'N38W106.hgt': hgt(() => 1000).subarray(2),
    'coarse.tif': geoTiff(37, -106, 2000, 12),
    '30N120W_20101117_gmted_mea300.tif': tile,
  };
  const source = await newFolder();
  for (const [name, bytes] of Object.entries(files)) await writeFile(join(source, name), bytes);
  const folder = join(scratch, 'copied');
  const { stdout } = await terrain(folder, '--from', source);
  await rm(source, { recursive: true });
  expect(stdout).toContain('coarse.tif not added: its cells are wider than 30 arc seconds');
  expect(await readdir(folder)).toEqual(['N37W106.hgt']);
});
