import { terrainReplySchema, windsReplySchema } from '@preflight/core/api';
import { expect, test } from 'vitest';
import { withFetcher } from '../../src/briefing/inProcess';

test('a caller in this process gets winds and terrain, with no account', async () => {
  const query = { route: '39.86,-104.67;38.81,-104.7' };
  await withFetcher({ env: {}, demo: true }, async (fetcher) => {
    const winds = await fetcher('/winds', query, windsReplySchema);
    expect(winds.status).toMatchObject({ source: 'winds', ok: true });
    expect(winds.data[0].sites.map(({ id }) => id)).toContain('DEN');

    const terrain = await fetcher('/terrain', query, terrainReplySchema);
    expect(terrain.status).toMatchObject({ source: 'terrain', ok: true });
    const [lowestFt] = terrain.data[0][0];
    expect(lowestFt).toBeGreaterThan(4000);
  });
});
