import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../../src/settings';
import { createNmsClient, nmsSettingsSchema } from '../../src/sources/notams/client';
import { buffer } from 'node:stream/consumers';

async function serve(answer) {
  const seen = [];
  const server = createServer((request, reply) => {
    seen.push([request.url.split('?')[0], request.headers.authorization]);
    answer(request.url.split('?')[0], reply);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, seen };
}

test.each([
  ['a link to another host', (storage) => `${storage}/file`, []],
  ['a redirect to another host', () => '/v1/content/1', [['/nmsapi/v1/content/1', 'Bearer abc']]],
])('the token stays with the API when the bulk file is behind %s', async (_, linkOf, calls) => {
  const storage = await serve((_path, reply) => reply.end(gzipSync('notices')));
  const api = await serve((path, reply) => {
    if (path.includes('/content/'))
      return reply.writeHead(307, { location: `${storage.url}/file` }).end();
    const token = { access_token: 'abc', expires_in: '1799' };
    const link = { status: 'Success', data: { url: linkOf(storage.url) } };
    reply.end(JSON.stringify(path === '/v1/auth/token' ? token : link));
  });
  const env = { NMS_URL: api.url, NMS_CLIENT_ID: 'a', NMS_CLIENT_SECRET: 'b', NMS_SPACING_MS: '0' };
  const client = createNmsClient(readSettings(nmsSettingsSchema, env), Date.now);
  const { signal } = new AbortController();

  const file = await buffer(client.streamBulkFile(await client.requestBulkLink(signal), signal));
  expect(String(file)).toBe('notices');
  expect(storage.seen).toEqual([['/file', undefined]]);
  expect(api.seen).toEqual([
    ['/v1/auth/token', `Basic ${btoa('a:b')}`],
    ['/nmsapi/v1/notams/il', 'Bearer abc'],
    ...calls,
  ]);
});
