import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { Agent, get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createApp } from '../../src/http/app';
import { startStack, type Stack } from '../support';
import { installToken } from '../support/callers';

let previewDir: string;
let stack: Stack;

beforeAll(async () => {
  previewDir = await mkdtemp(join(tmpdir(), 'preflight-'));
  await writeFile(join(previewDir, 'index.html'), '<title>Preview</title>');
  const env = { RATE_LIMIT_PER_MINUTE: '20', TRUSTED_PROXIES: '127.0.0.1' };
  stack = await startStack({ mode: 'demo', previewDir, env });
});
afterAll(async () => {
  await stack.close();
  await rm(previewDir, { recursive: true });
});

test('serves the preview, and marks every demo reply', async () => {
  expect(await (await fetch(stack.url)).text()).toContain('Preview');
  for (const path of ['/', '/metar?ids=KDEN', '/metar', '/nowhere']) {
    expect((await fetch(stack.url + path)).headers.get('x-preflight-demo')).toBe('1');
  }
  expect(await stack.get('/content/version')).toMatchObject({ demo: true });
});

test('describes its calls', async () => {
  const { paths } = await stack.get('/openapi.json');
  expect(Object.keys(paths)).toEqual(
    expect.arrayContaining(['/metar', '/taf', '/notams', '/tfrs'])
  );
});

test('compresses a long reply', async () => {
  const { headers, body } = await stack.call('GET', '/notams?loc=KGJT');
  expect(headers.get('content-encoding')).toBe('gzip');
  expect(body.data).toHaveLength(300);
});

test.each([
  ['/nowhere', '{}', 404, 'not_found'],
  ['/%zz', '{}', 400, 'bad_request'],
  ['/auth/sign-in', '{"email":', 400, 'bad_request'],
  ['/auth/sign-in', JSON.stringify('x'.repeat(70_000)), 413, 'too_large'],
])('refusal %# has the one error shape', async (path, body, status, code) => {
  const headers = { 'content-type': 'application/json' };
  const reply = await fetch(stack.url + path, { method: 'POST', headers, body });
  expect([reply.status, await reply.json()]).toEqual([
    status,
    { code, message: expect.any(String) },
  ]);
});

test('limits each address, and no other', async () => {
  const from = (address) =>
    stack.call('GET', '/taf?ids=KDEN', { headers: { 'x-forwarded-for': address } });
  const replies = await Promise.all(Array.from({ length: 21 }, () => from('192.0.2.1')));
  const refused = replies.filter(({ status }) => status !== 200);
  expect(refused).toMatchObject([{ status: 429, body: { code: 'too_many_requests' } }]);
  expect(refused[0].headers.get('retry-after')).toMatch(/^\d+$/);
  expect((await from('192.0.2.2')).status).toBe(200);
});

test('installs that share an address each have a limit, and the health check has none', async () => {
  const from = (path, token) =>
    stack.call('GET', path, { token, headers: { 'x-forwarded-for': '192.0.2.3' } });
  const refusals = async (path, tokenOf) => {
    let count = 0;
    for (let call = 0; call < 21; call++) count += (await from(path, tokenOf(call))).status === 429;
    return count;
  };
  const [first, second] = [await installToken(stack), await installToken(stack)];
  expect(await refusals('/taf?ids=KDEN', (call) => `made-up-${call}`)).toBe(1);
  expect(await refusals('/taf?ids=KDEN', () => first)).toBe(1);
  expect(await refusals('/taf?ids=KDEN', () => second)).toBe(1);
  expect(await refusals('/health', () => undefined)).toBe(0);
});

test('a shutdown is not held up by a connection that a proxy keeps alive', async () => {
  const app = await createApp({ RATE_LIMIT_PER_MINUTE: 10 }, 'local');
  let closed;
  app.get('/', async () => {
    closed = app.close();
    await expect.poll(() => app.server.listening).toBe(false);
    return 'finished';
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const [reply] = await once(get(url, { agent: new Agent({ keepAlive: true }) }), 'response');
  expect([await text(reply), reply.headers.connection]).toEqual(['finished', 'close']);
  await closed;
});

test('a wrong setting stops the start-up and is named', async () => {
  await expect(startStack({ standin: stack.standin, env: { PORT: 'eighty' } })).rejects.toThrow(
    'PORT'
  );
});
