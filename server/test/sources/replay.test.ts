import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { withFetcher } from '../../src/briefing/inProcess';
import { stoppedClock } from '../support';

const notam = {
  id: 'NMS_ID_1',
  classification: 'DOM',
  location: 'LXV',
  text: 'AD AP CLSD',
  effectiveStart: '2026-05-01T10:00:00.000Z',
  effectiveEnd: 'PERM',
};

const FILES = {
  'metars.cache.xml.gz': gzipSync(
    '<response><errors/><data num_results="1"><METAR><raw_text>METAR KLXV 020953Z 00000KT 10SM CLR 01/M04 A3020</raw_text><station_id>KLXV</station_id><observation_time>2026-05-02T09:53:00.000Z</observation_time><sky_condition sky_cover="CLR"/></METAR></data></response>'
  ),
  'taf-one.json': JSON.stringify([
    {
      icaoId: 'KLXV',
      issueTime: '2026-05-02T05:20:00.000Z',
      rawTAF: 'TAF KLXV 020520Z 0206/0306 VRB03KT P6SM SKC',
    },
  ]),
  'notices.json': JSON.stringify({
    data: { geojson: [{ properties: { coreNOTAMData: { notam } } }] },
  }),
};

test('captured replies keep their true dates, and are not passed off as current', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'preflight-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  for (const [name, content] of Object.entries(FILES)) await writeFile(join(folder, name), content);

  await withFetcher({ env: {}, replay: [folder], clock: stoppedClock() }, async (fetcher) => {
    const get = (path, query) => fetcher(path, query, z.any());
    expect(await get('/metar', { ids: 'KLXV' })).toMatchObject({
      data: [{ observedAt: '2026-05-02T09:53:00.000Z' }],
      status: { ok: false },
    });
    expect(await get('/taf', { ids: 'KLXV' })).toMatchObject({
      data: [{ from: '2026-05-02T06:00:00.000Z' }],
      status: { ok: false },
    });
    expect((await get('/notams', { loc: 'KLXV' })).data).toMatchObject([
      { type: 'CLOSURE', effectiveFrom: notam.effectiveStart },
    ]);
    expect(await get('/tfrs', { route: 'KLXV' })).toMatchObject({
      data: [],
      status: { ok: false },
    });
  });
});
