import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readAixm } from '../../src/sources/notams/aixm';
import { UpstreamError } from '../../src/sources/upstream';
import { bulkFile, deltaMessage } from '../../src/standin/notams/aixm';

const CLOSURE = {
  id: '1700000000000001',
  classification: 'DOM',
  location: 'LXV',
  icaoLocation: 'KLXV',
  text: 'RWY 16/34 CLSD',
  effectiveStart: '202703101400',
  effectiveEnd: '202703121800',
  simpleText: '!DEN 03/044 LXV RWY 16/34 CLSD 2703101400-2703121800',
  formattedText: 'A) KLXV B) 2703101400 C) 2703111800 E) RWY 16/34 CLSD',
};

const fileOf = (...notices) => [...bulkFile(notices.map(deltaMessage), 0)].join('');

async function read(...pieces) {
  const events = [];
  await readAixm(
    pieces.map((piece) => Buffer.from(piece)),
    (event) => events.push(event)
  );
  return events;
}
const noticeOf = async (fields) => (await read(fileOf({ ...CLOSURE, ...fields })))[0].notice;

test('reads the published text, both locations and the structured times', async () => {
  expect(await read(fileOf(CLOSURE))).toEqual([
    {
      key: 'LXV KLXV',
      notice: {
        nmsId: CLOSURE.id,
        text: CLOSURE.simpleText,
        start: Date.parse('2027-03-10T14:00Z'),
        end: Date.parse('2027-03-12T18:00Z'),
      },
    },
  ]);
});

test("never falls back on a domestic notice's ICAO rendering", async () => {
  expect((await noticeOf({ simpleText: 'NOT AVAILABLE' })).text).toBe('RWY 16/34 CLSD');
  const foreign = await noticeOf({ simpleText: undefined, classification: 'INTL' });
  expect(foreign.text).toBe(CLOSURE.formattedText);
});

const HTML =
  '<B>A) </B>EGLL<BR><b>E) </b>RWY 09L/27R<br />CLSD <span class="x">DUE</span>&nbsp;WIP';
const escaped = (html) => html.replace(/&/g, '&amp;').replace(/</g, '&lt;');

test.each([
  ['escaped', escaped(`<pre>${HTML}</pre>`)],
  ['in CDATA', `<![CDATA[${HTML}]]>`],
  ['as elements', HTML],
  [
    'as XHTML',
    `<html:div>${HTML.replace('<BR>', '<BR/>').replace(/<(\/?)/g, '<$1html:')}</html:div>`,
  ],
])('an ICAO text is read whole when its markup comes %s', async (_, markup) => {
  const file = fileOf({ ...CLOSURE, simpleText: undefined, classification: 'INTL' });
  const [{ notice }] = await read(file.replace(/<html:div>[^]*<\/html:div>/, markup));
  expect(notice.text).toBe('A) EGLL\nE) RWY 09L/27R\nCLSD DUE WIP');
});

test('angle brackets that are words of an ICAO text stay', async () => {
  const formattedText = 'E) RWY CLSD TO ACFT <B737> OR WT <5700KG, SPAN >24M <SEE AIP>';
  const notice = await noticeOf({ simpleText: undefined, classification: 'INTL', formattedText });
  expect(notice.text).toBe(formattedText);
});

test("an ICAO text's own HTML escapes are read", async () => {
  const formattedText = '<tr><td>E) RWY 09L &amp; 27R CLSD TO ACFT &gt;5700KG</td></tr>';
  const notice = await noticeOf({ simpleText: undefined, classification: 'INTL', formattedText });
  expect(notice.text).toBe('E) RWY 09L & 27R CLSD TO ACFT >5700KG');
});

test('reads permanent, estimated and unreadable ends, and cancellations', async () => {
  expect((await noticeOf({ effectiveEnd: 'PERM' })).end).toBeNull();
  expect((await noticeOf({ effectiveEnd: '202713991800' })).end).toBeUndefined();
  expect(await noticeOf({ effectiveEnd: '202703121800EST' })).toMatchObject({
    end: Date.parse('2027-03-12T18:00Z'),
    estimated: true,
  });
  expect((await noticeOf({ type: 'C' })).cancels).toBe(true);
  expect(await read(fileOf({ ...CLOSURE, canceled: '2027-03-11T00:00:00Z' }))).toMatchObject([
    { notice: { withdrawn: true } },
  ]);
});

test('a teleprinter code in one notice does not spoil the file', async () => {
  expect((await noticeOf({ simpleText: '!DEN 03/044 LXV AD AP CLSD\u0003' })).text).toContain(
    'CLSD'
  );
});

test.each([
  ['entities', '<!DOCTYPE a [<!ENTITY b "c">]><a>&b;</a>'],
  ['deep nesting', '<a>'.repeat(100) + '</a>'.repeat(100)],
  ['nothing', ''],
])('refuses %s', async (_, xml) => {
  await expect(read(xml)).rejects.toBeInstanceOf(UpstreamError);
});

test('any text comes through whole, wherever the bytes are split, and no part passes for the whole', () =>
  fc.assert(
    fc.asyncProperty(
      fc.string({ unit: fc.constantFrom(...'AB <>&"]é°\n') }),
      fc.nat(),
      async (words, at) => {
        const simpleText = `!${words}.`;
        const bytes = Buffer.from(fileOf({ ...CLOSURE, simpleText }));
        const [head, tail] = [
          bytes.subarray(0, at % bytes.length),
          bytes.subarray(at % bytes.length),
        ];
        expect((await read(head, tail))[0].notice.text).toBe(simpleText);
        await expect(read(head)).rejects.toBeInstanceOf(UpstreamError);
      }
    ),
    { seed: 7 }
  ));

test.each([
  ['a bare ampersand', 'A & B', { text: '!A & B' }],
  ['a bare angle bracket', 'WT < 12500', { text: '', unread: true }],
  ['a stray end tag', '</event:oops>', { text: '', unread: true }],
])('a notice with %s does not cost its neighbours', async (_, words, notice) => {
  const file = fileOf(CLOSURE, { ...CLOSURE, id: '2', simpleText: '!WORDS' }, CLOSURE);
  expect(await read(file.replace('WORDS', words))).toMatchObject([
    { notice: { text: CLOSURE.simpleText } },
    { key: 'LXV KLXV', notice: { nmsId: '2', ...notice } },
    { notice: { text: CLOSURE.simpleText } },
  ]);
});
