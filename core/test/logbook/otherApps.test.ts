import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { currencyOf } from '../../src/currency';
import {
  logTotals,
  planImport,
  readLogbook,
  withCheckride,
  withFullStops,
} from '../../src/logbook';

const TODAY = '2027-01-06';
const lines = (...rows) => rows.join('\r\n');

// The same three flights in each layout: 4.2 hours, 1.5 at night, 1.1 on instruments, 6 approaches,
// 4 day landings, 3 night full stops and 1 night touch-and-go.
const FILES = {
  ForeFlight: lines(
    '\uFEFFForeFlight Logbook Import,,',
    'Aircraft Table,,',
    'AircraftID,TypeCode',
    ...Array.from({ length: 80 }, (_, n) => `N${n}ZZ,P28A,aircraft`),
    ',,',
    'Flights Table , ,',
    'Date,Text,Text,Text,Decimal',
    'Date,AircraftID,From,To,TotalTime,PIC,Night,ActualInstrument,SimulatedInstrument,Holds,Approach1,Approach2,GroundTraining,SimulatedFlight,Person1,PilotComments,IPC (FAA),Landing Full-Stop Night,Landing Touch-and-Go Night,DayLandingsFullStop,NightLandingsFullStop,AllLandings',
    '2026-12-20,,,,,,,,,,,,2.0,,A;Instructor;;,"""Charts""",,,,,,',
    '2026-12-10,N7ZZ,KBJC,KBJC,0:42,0.7,0.7,,,,,,,,,,,1,1,,1,2',
    '2026-11-15,N7ZZ,KBJC,KGXY,1.3,1.3,0.8,,,,,,,,,,,,,1,2,3',
    '2026-10-02,N7ZZ,KBJC,KFNL,2.2,2.2,,0.3,0.8,2,4;ILS RWY 33;33;KFNL;;,2;;;;,,,,"""Cloud, then ""clear""""",,,,1,0,3'
  ),
  MyFlightbook: [
    [
      'Date',
      'Aircraft ID',
      'Tail Number',
      'Approaches',
      'Hold',
      'Landings',
      'FS Night Landings',
      'FS Day Landings',
      'Night',
      'IMC',
      'Simulated Instrument',
      'PIC',
      'Total Flight Time',
      'Route',
      'Comments',
      'Landings - Touch and Go (Night)',
    ],
    [
      '2026-10-02',
      77,
      'N7ZZ',
      6,
      'Yes',
      3,
      0,
      1,
      '',
      '0,3',
      '0,8',
      '2,2',
      '2,2',
      'KBJC KLMO KFNL',
      'Cloud, then ""clear""',
      '',
    ],
    ['2026-11-15', 77, 'N7ZZ', 0, '', 3, 2, 1, '0,8', '', '', '1,3', '1,3', 'KBJC-KGXY', '', ''],
    ['2026-12-10', 77, 'N7ZZ', 0, '', 2, 1, 0, '0,7', '', '', '0,7', '0,7', 'KBJC', '', 1],
  ]
    .map((row) => row.map((cell) => `"${cell}"`).join(';'))
    .join('\n'),
  LogTen: lines(
    'flight_flightDate| flight_from| flight_to| flight_totalTime| flight_pic| flight_night| flight_actualInstrument| flight_simulatedInstrument| flight_dayLandings| flight_nightLandings| flight_touchAndGoes| flight_fullStops| flight_selectedApproach1|flight_selectedApproach2|flight_selectedApproach3| flight_holds| flight_remarks| aircraft_aircraftID',
    '2026-10-02|KBJC|KFNL|2:12|2:12||0:18|0:48|3||2|1|5;ILS;33;KFNL|;VOR;A;KFNL|1;Visual;15;KFNL|2|Cloud, then "clear"|N7ZZ',
    '2026-11-15|KBJC|KGXY|1:18|1:18|0:48|||1|2||3||||||N7ZZ',
    '2026-12-10|KBJC|KBJC|0:42|0:42|0:42||||2|1|1||||||N7ZZ'
  ).replaceAll('|', '\t'),
  'Garmin Pilot': lines(
    'Date,Aircraft ID,Total Duration,PIC Duration,Night Duration,Actual Instrument Duration,Simulated Instrument Duration,Simulator Duration,Departure,Destination,Day Landings,Night Landings,Approaches,Holding Patterns,Remarks',
    `2026-10-02,N7ZZ,2.2,2.2,,0.3,0.8,,KBJC,KFNL,3,,'KFNL' 'ILS' '33' (4); 'KFNL' 'RNAV (GPS)' '15' (2); 'KBJC' 'Visual' '30R' (1),2,"Cloud, then ""clear"""`,
    '2026-11-15,N7ZZ,1.3,1.3,0.8,,,,KBJC,KGXY,1,2,,,',
    '2026-12-10,N7ZZ,0.7,0.7,0.7,,,,KBJC,KBJC,,2,,,'
  ),
};
const read = (text) => readLogbook(text, TODAY);
const flightsOf = (rows) => rows.map(({ flight }) => flight);
const dueDates = (rows) =>
  Object.fromEntries(
    currencyOf(flightsOf(rows), 'FAA', TODAY).statuses.map(({ kind, through }) => [kind, through])
  );

describe.each(Object.entries(FILES))("%s's export", (app, text) => {
  const file = read(text);

  it('gives the totals and due dates', () => {
    expect(file.badRows).toEqual([]);
    expect(logTotals(flightsOf(file.flights))).toEqual({
      flights: 3,
      totalHr: 4.2,
      nightHr: 1.5,
      instrumentHr: 1.1,
      landings: 8,
      approaches: 6,
    });
    const night = app === 'Garmin Pilot' ? undefined : '2027-02-13';
    expect(dueDates(file.flights)).toEqual({ day: '2027-02-13', night, ifr: '2027-04-30' });
  });

  it('keeps places and remarks, and names what it leaves out', () => {
    expect(flightsOf(file.flights)).toContainEqual(
      expect.objectContaining({
        aircraftTail: 'N7ZZ',
        from: 'KBJC',
        to: 'KFNL',
        holds: true,
        remarks: 'Cloud, then "clear"',
      })
    );
    expect(file.ignoredColumns).toContainEqual(expect.stringMatching(/pic/i));
    expect(file.notFlights).toBe(app === 'ForeFlight' ? 1 : 0);
  });

  it('adds nothing the second time', () => {
    const { added } = planImport([], file.flights, randomUUID);
    expect(planImport(added, file.flights, randomUUID)).toEqual({
      added: [],
      changed: [],
      alreadyLogged: 3,
    });
  });
});

describe('night landings that a file does not sort', () => {
  const { flights } = read(FILES['Garmin Pilot']);

  const allStops = flights.map((row) => withFullStops(row, row.unsortedNightLandings));

  it('count as full stops once the pilot says so', () => {
    expect(flights.map((row) => row.unsortedNightLandings)).toEqual([0, 2, 2]);
    expect(dueDates(allStops).night).toBe('2027-02-13');
  });

  it('are sorted flight by flight', () => {
    const sorted = flights.map((row, at) => withFullStops(row, [0, 2, 1][at]));
    expect(sorted[2].flight).toMatchObject({ nightLandings: 1, nightTouchAndGoes: 1 });
    expect(dueDates(sorted)).toEqual(dueDates(read(FILES.ForeFlight).flights));
  });

  it("do not undo the pilot's corrections", () => {
    const corrected = planImport([], allStops, randomUUID).added;
    expect(planImport(corrected, flights, randomUUID)).toMatchObject({ added: [], changed: [] });
  });
});

it('keeps the approaches of a simulator session, and none of its time or landings', () => {
  const [headings] = FILES['Garmin Pilot'].split('\r\n');
  const file = read(
    lines(
      headings,
      `2026-12-01,,,,,,1.5,1.5,,,3,,'KDEN' 'ILS' '35L' (3),1,`,
      '2026-12-02,FRASCA,,,,,,1.0,,,3,,,,'
    )
  );
  expect(flightsOf(file.flights)).toMatchObject([
    { aircraftTail: 'SIMULATOR', totalHr: 0, dayLandings: 0, approaches: 3, holds: true },
  ]);
  expect([file.notFlights, file.badRows]).toEqual([1, []]);
});

describe('a ForeFlight file', () => {
  const foreFlight = (...rows) =>
    read(
      lines(
        'Aircraft Table',
        'AircraftID,Model,equipType (FAA)',
        'N7ZZ,Device,aircraft',
        'Box1,172,aatd',
        'Flights Table',
        'Date,AircraftID,TotalTime,Night,AllLandings,SimulatedInstrument,Approach1,GroundTraining,Flight Review (FAA),Checkride (FAA),PilotComments',
        ...rows
      )
    );

  it('gives a device of its Aircraft Table no hours or landings', () => {
    const { flights, notFlights } = foreFlight(
      '2027-01-03,BOX1,1.5,1,3,1,2;ILS',
      '2027-01-04,BOX1,1.5,,3',
      '2026-01-04,N7ZZ,1,,1'
    );
    expect(logTotals(flightsOf(flights))).toEqual({
      flights: 2,
      totalHr: 1,
      nightHr: 0,
      instrumentHr: 0,
      landings: 1,
      approaches: 2,
    });
    expect([notFlights, flights[0].isSimulated, dueDates(flights).day]).toEqual([
      1,
      true,
      undefined,
    ]);
  });

  it('counts earlier totals in totals, and never in currency', () => {
    const { flights } = foreFlight(
      '2027-01-01,,312:24,21,540,42,90;;',
      '2027-01-01,N7ZZ,12,,30,,,,,,Carried forward'
    );
    expect(logTotals(flightsOf(flights))).toMatchObject({
      flights: 0,
      totalHr: 324.4,
      landings: 570,
      approaches: 90,
    });
    expect(dueDates(flights)).toEqual({});
  });

  it('takes no flight for earlier totals by its hours or its remark alone', () => {
    const { flights, badRows } = readLogbook(
      `Date,Aircraft,From,To,Total hours,Remarks
      2026-12-01,N7ZZ,KAPA,KBJC,90,
      2026-12-02,N7ZZ,KAPA,KBJC,1.2,Lesson brought forward for weather`,
      '2027-01-06'
    );
    expect(badRows).toEqual([{ row: 2, problems: ['Total hours: Must be 24 or less.'] }]);
    expect(logTotals(flightsOf(flights))).toMatchObject({ flights: 1, totalHr: 1.2 });
  });

  it('keeps a flight with a long remark, no aircraft or no total time', () => {
    const { flights } = foreFlight(
      `2027-01-01,N7ZZ,1,,1,,,,,,${'Long. '.repeat(900)}`,
      '2027-01-02,,0.4,,1',
      '2027-01-03,N7ZZ,,0.5,1'
    );
    expect(logTotals(flightsOf(flights))).toMatchObject({ flights: 3, totalHr: 1.4, landings: 3 });
  });

  it('keeps a flight review on a ground row', () => {
    expect(dueDates(foreFlight('2026-03-02,,,,,,,1.0,TRUE').flights).review).toBe('2028-03-31');
  });

  it('gives currency for a checkride once the pilot says that it was passed', () => {
    const [row] = foreFlight('2026-12-02,N7ZZ,1.5,,,,,,,TRUE').flights;
    expect(dueDates([row])).toEqual({});
    expect(dueDates([withCheckride(row, 'none')])).toEqual({});
    expect(dueDates([withCheckride(row, 'passed')])).toEqual({ review: '2028-12-31' });
    const passed = withCheckride(row, 'passedInstrument');
    expect(dueDates([passed])).toEqual({ review: '2028-12-31', ifr: '2027-06-30' });
    const { added } = planImport([], [passed], randomUUID);
    expect(planImport(added, [row], randomUUID).alreadyLogged).toBe(1);
  });
});

describe('a LogTen file', () => {
  const logTen = (...rows) =>
    read(
      lines(
        'flight_flightDate\t flight_selectedAircraftID\t aircraft_aircraftID\t flight_totalTime\t flight_simulator\t flight_totalApproaches\t flight_remarks',
        ...rows
      )
    );

  it('may have the tail in either column', () => {
    const { flights } = logTen('2026-12-13\tN5ZZ\t\t1:00', '2026-12-14\t\tN6ZZ\t1:00');
    expect(flights.map(({ flight }) => flight.aircraftTail)).toEqual(['N5ZZ', 'N6ZZ']);
  });

  it('marks a simulator session only by having no tail and no route', () => {
    expect(logTen('2026-12-14\t\t\t2:00\t\t3').flights).toMatchObject([
      { flight: { aircraftTail: 'SIMULATOR', totalHr: 0, approaches: 3 } },
    ]);
  });

  it('has the rest of a broken remark reported, and not taken for a ground lesson', () => {
    const file = logTen('2026-12-13\tN5ZZ\t\t1:00\t\t\tGusty', 'and cold');
    expect(file).toMatchObject({ notFlights: 0, badRows: [{ row: 3 }] });
  });
});
