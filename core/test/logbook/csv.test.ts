import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { exportLogbook, planImport, readLogbook } from '../../src/logbook';
import { flown, TODAY } from './flights';

const log = [
  flown('2026-11-25', { dayLandings: 3, remarks: 'Gusty, "sporty" final\nCafé at Boulder' }),
  flown('2026-12-05', { to: '3E0', nightHr: 0.5, holds: true, remarks: '=1+1' }),
  flown('2026-12-06'),
  flown('2026-12-06'),
];
const read = (text, order?) => readLogbook(text, TODAY, order);
const plan = (logged, text) => planImport(logged, read(text).flights, randomUUID);
const rowsOf = (text) => Papa.parse(text.trim()).data;
const resaved = (change, options = {}) =>
  Papa.unparse(rowsOf(exportLogbook(log)).map(change), options);
const withoutIds = resaved((row) => row.slice(0, -2));
const dated = (...dates) =>
  ['Date,Aircraft,Total hours', ...dates.map((date) => `${date},N1,1`)].join('\n');
const datesIn = (file) => file.flights.map(({ flight }) => flight.date);

describe('an export', () => {
  it.each(['1/2', '10:30', '5 PM', 'Jan 5', '1.50', '50%', '$5', '(5)', '1e5', 'true', "'007"])(
    'keeps a spreadsheet from converting the remark %s',
    (remarks) => {
      const text = exportLogbook([flown('2026-12-05', { remarks })]);
      expect(rowsOf(text)[1]).toEqual(expect.arrayContaining(['2026-12-05', `'${remarks}`]));
      expect(read(text).flights[0].flight.remarks).toBe(remarks);
    }
  );

  it('is read with the unit typed after the hours', () => {
    expect(read('Date,Aircraft,Total\n2026-12-05,N1,1.3 hrs').flights[0].flight.totalHr).toBe(1.3);
  });

  it('restores the whole logbook', () => {
    expect(plan([], exportLogbook(log)).added).toEqual(log);
  });

  it('carries any logbook there and back, and never as a formula', () => {
    const unit = fc.constantFrom(
      ...`=+-@'",,,;|\t\n\n 0E1aé✈〃\0\uFFFD`,
      '2026-12-05',
      ','.repeat(20),
      'carried forward'
    );
    const text = (maxLength) => fc.string({ unit, maxLength }).map((typed) => typed.trim());
    const code = text(3).map((typed) => typed.toUpperCase().slice(0, 20).trim());
    const entry = fc
      .record({
        aircraftTail: code,
        from: code,
        to: code,
        remarks: text(30),
        holds: fc.boolean(),
        dayLandings: fc.nat(99),
        totalHr: fc.nat(2400).map((n) => n / 100),
        carriedForward: fc.constantFrom(true, undefined),
      })
      .map((details) => flown(TODAY, details));
    const property = fc.property(fc.array(entry, { maxLength: 4 }), (entries) => {
      const file = exportLogbook(entries);
      expect(
        rowsOf(file)
          .flat()
          .filter((cell) => /^\s*[=+\-@]/.test(cell))
      ).toEqual([]);
      expect(plan([], file).added).toEqual(entries);
    });
    fc.assert(property, { seed: 7, numRuns: 600 });
  });

  it('carries a remark that looks like a row', () => {
    const entry = flown(TODAY, { remarks: `Stops: ${'KAPA, '.repeat(20)}\nAgain on 2027-02-01` });
    expect(plan([], exportLogbook([entry])).added).toEqual([entry]);
  });
});

describe('importing again', () => {
  const european = (cell) =>
    cell.replace(/^(\d{4})-(\d\d)-(\d\d)$/, '$3.$2.$1').replace(/^(\d+)\.(\d+)$/, '$1,$2');
  const american = (cell) =>
    cell.replace(/^20(\d\d)-0?(\d+)-0?(\d+)$/, '$2/$3/$1').replace(/^'/, '');

  it.each([
    ['as exported', exportLogbook(log)],
    ['without IDs', withoutIds],
    ['from a European spreadsheet', resaved((row) => row.map(european), { delimiter: ';' })],
    ['from an American spreadsheet', resaved((row) => row.map(american))],
    [
      'with moved columns, tabs and capitals in the headings',
      resaved((row, index) => row.map((cell) => (index ? cell : cell.toUpperCase())).reverse(), {
        delimiter: '\t',
      }),
    ],
    [
      'with a column of notes beside the remarks',
      resaved((row, index) => [...row, index ? 'paid' : 'Notes']),
    ],
    ['under a title, with blank rows', `My logbook\n\n${withoutIds}\n,,,\n\n`],
  ])('adds nothing %s', (_, text) => {
    expect(plan(log, text)).toEqual({ added: [], changed: [], alreadyLogged: 4 });
  });

  it('keeps both of two identical flights', () => {
    expect(plan([], withoutIds).added).toHaveLength(4);
    expect(plan(log.slice(0, 3), withoutIds).added).toMatchObject([{ date: '2026-12-06' }]);
    expect(plan(log.slice(0, 3), exportLogbook(log)).added).toEqual([log[3]]);
  });

  it('knows a flight that was edited since', () => {
    const edited = [{ ...log[0], totalHr: 2 }, ...log.slice(1)];
    expect(plan(edited, exportLogbook(log))).toEqual({
      added: [],
      changed: [{ logged: edited[0], entry: log[0], fields: ['totalHr'] }],
      alreadyLogged: 3,
    });
  });

  it('changes only the fields that the file has', () => {
    const file = `Date,Aircraft,Total hours,ID\n${log[0].date},${log[0].aircraftTail},2,${log[0].id}`;
    expect(plan(log, file).changed).toEqual([
      { logged: log[0], entry: { ...log[0], totalHr: 2 }, fields: ['totalHr'] },
    ]);
  });

  it('takes the same date, aircraft and hours as a possible match, the most alike first', () => {
    const [out, back] = [
      flown(TODAY, { from: 'KAPA', to: 'KCOS' }),
      flown(TODAY, { from: 'KCOS', to: 'KAPA' }),
    ];
    const edited = [back, out].map((entry) => ({ ...entry, remarks: 'Edited here' }));
    const file = Papa.unparse(rowsOf(exportLogbook([out, back])).map((row) => row.slice(0, -2)));
    const { added, changed } = plan(edited, file);
    expect(added).toEqual([]);
    expect(changed).toMatchObject(
      [out, back].map(({ id, to }) => ({ entry: { id }, fields: ['remarks'], asNew: { to } }))
    );
  });

  it('knows a flight whose hours were corrected, and a return leg from the outbound one', () => {
    const logged = [flown(TODAY, { from: 'KAPA', to: 'KCOS' })];
    const file = (leg) => `Date,Aircraft,From,To,Total\n${TODAY},N100PF,${leg}`;
    expect(plan(logged, file('KAPA,KCOS,1.4'))).toMatchObject({
      added: [],
      changed: [{ fields: ['totalHr'] }],
    });
    expect(plan(logged, file('KCOS,KAPA,1.2'))).toMatchObject({
      added: [{ from: 'KCOS' }],
      changed: [],
    });
  });

  it('gives a row that was copied to make a new flight an ID of its own', () => {
    const { added, changed } = plan(
      log,
      exportLogbook([{ ...log[0], date: '2026-01-01' }, ...log])
    );
    expect(changed).toEqual([]);
    expect(added).toMatchObject([{ date: '2026-01-01', id: expect.not.stringMatching(log[0].id) }]);
  });
});

describe('date order', () => {
  it('is taken from a date that can only be read one way', () => {
    expect(datesIn(read(dated('05/12/2026', '25/11/2026')))).toEqual(['2026-12-05', '2026-11-25']);
    expect(datesIn(read(dated('05/12/2026', '11/25/2026')))).toEqual(['2026-05-12', '2026-11-25']);
  });

  it('is never one that puts a flight in the future', () => {
    expect(datesIn(read(dated('05.01.2027')))).toEqual(['2027-01-05']);
  });

  it('is asked for when nothing settles it', () => {
    const file = dated('2026-11-25', '03/03/2026', '05/12/2026');
    expect(read(file)).toEqual({
      kind: 'askDateOrder',
      sample: '05/12/2026',
      choices: [
        { order: 'MDY', date: '2026-05-12' },
        { order: 'DMY', date: '2026-12-05' },
      ],
    });
    expect(datesIn(read(file, 'DMY'))).toEqual(['2026-11-25', '2026-03-03', '2026-12-05']);
  });

  it('is asked for when the file mixes orders, and the odd rows are named', () => {
    const file = dated('25/11/2026', '11/25/2026', '05/12/2026');
    expect(read(file).kind).toBe('askDateOrder');
    expect(read(file, 'MDY').badRows).toMatchObject([{ row: 2 }]);
  });
});

describe('quotation marks', () => {
  const table = (delimiter, ...rows) =>
    [['Date', 'Aircraft', 'Total', 'Remarks'], ...rows]
      .map((row) => row.join(delimiter))
      .join('\n');

  it.each(['\t', ',', ';'])('reads a ditto mark as the cell above, with %j', (delimiter) => {
    const file = read(
      table(
        delimiter,
        ['2026-12-01', 'N1', 1, 'a'],
        ['2026-12-02', '"', 1, 'b'],
        ['2026-12-03', '"', '"', '"'],
        ['2026-12-04', 'N2', 2, '"c"']
      )
    );
    expect(file.badRows).toEqual([]);
    expect(
      file.flights.map(({ flight }) => [flight.aircraftTail, flight.totalHr, flight.remarks])
    ).toEqual([
      ['N1', 1, 'a'],
      ['N1', 1, 'b'],
      ['N1', 1, '"'],
      ['N2', 2, 'c'],
    ]);
  });

  it.each(['"Bumpy" ride', '"Unclosed', 'A 6" puddle', '"a" and "b"'])(
    'keeps %s as typed',
    (remarks) => {
      const file = read(
        table(',', ['2026-12-01', 'N1', 1, remarks], ['2026-12-02', 'N1', 1, '"x, y"'])
      );
      expect(file.flights.map(({ flight }) => flight.remarks)).toEqual([remarks, 'x, y']);
    }
  );

  it('reads the rows below one that is never closed', () => {
    const file = read(table(',', ['2026-12-01', '"N1', 1, 'a'], ['2026-12-02', 'N2', 1, 'b']));
    expect(file.flights.map(({ flight }) => flight.remarks)).toEqual(['a', 'b']);
  });
});

describe('two columns of remarks', () => {
  it('keeps the first of two with one heading', () => {
    const file = read('Date,Aircraft,Total,Remarks,Remarks\n2026-12-01,N1,1,smooth,paid');
    expect([file.flights[0].flight.remarks, file.ignoredColumns]).toEqual(['smooth', ['Remarks']]);
  });

  it.each(['Notes,Remarks', 'Notes,Comments'])('keeps one of %s and names the other', (names) => {
    const file = read(`Date,Aircraft,Total,${names}\n2026-12-01,N1,1,paid,smooth`);
    expect([file.flights[0].flight.remarks, file.ignoredColumns]).toEqual(['smooth', ['Notes']]);
  });
});

describe('bad input', () => {
  it('names each bad row by its number and column', () => {
    const file = read(
      'Date,Tail,Total,Holds,Cost\n2026-12-05,N1,1,,90\n\n2026-12-05,,x,maybe\n2026-12-05,N1,1,5,no,90'
    );
    expect(file.flights).toHaveLength(1);
    expect(file.ignoredColumns).toEqual(['Cost']);
    expect(file.badRows).toEqual([
      {
        row: 4,
        problems: [expect.stringMatching(/^Total hours: "x"/), 'Holds: Write yes or no.'],
      },
      { row: 5, problems: ['It has more cells than there are headings.'] },
    ]);
  });

  it.each([
    ['', /empty/],
    ['Date,Aircraft\n2026-12-05,N1', /no column headed Total hours/],
    ['Date,Tail,Total,total', /Two columns/],
    [dated('Caf\uFFFD'), /UTF-8/],
  ])('refuses %j', (text, reason) => expect(read(text).reason).toMatch(reason));

  it('refuses more lines than a spreadsheet holds', () => {
    expect(read(dated() + '\n'.repeat(1_200_000)).reason).toMatch(/1,100,000 lines/);
  });

  it('accounts for any text without throwing', () => {
    const unit = fc.constantFrom(',', ';', '"', '\n', '\r', '1', '/', '2026-12-05', 'N1', ' ');
    const property = fc.property(fc.string({ unit, maxLength: 40 }), (body) => {
      expect(read(`${dated()}\n${body}`).kind).toMatch(/^(read|refused|askDateOrder)$/);
    });
    fc.assert(property, { seed: 7, numRuns: 300 });
  });
});
