import type { LogEntry } from './entry';

export type Field = keyof LogEntry;

/** What other logbooks hold in place of a field of ours, or beside it. */
type OtherColumn =
  | 'route'
  | 'allLandings'
  | 'dayFullStops'
  | 'dayTouchAndGoes'
  /** Full stops and touch-and-goes together. */
  | 'anyNightLandings'
  /** By day and night together. */
  | 'fullStops'
  | 'touchAndGoes'
  /** Remarks inside a second pair of quotation marks. */
  | 'quotedRemarks'
  /** Which, whose and whether it was passed are not said. */
  | 'checkride'
  | 'simulatorHr'
  | 'groundHr';

export type Meaning = Field | OtherColumn;

/** Headings by meaning. "A + B" are added up, "A | B" are alternatives, and # is any number. */
type Headings = Partial<Record<Meaning, string>>;

/** In the order of our own file. */
const OWN: Record<Field, string> = {
  date: 'Date',
  aircraftTail: 'Aircraft',
  from: 'From',
  to: 'To',
  totalHr: 'Total hours',
  nightHr: 'Night hours',
  dayLandings: 'Day landings',
  nightLandings: 'Night full-stop landings',
  nightTouchAndGoes: 'Night touch-and-goes',
  instrumentHr: 'Instrument hours',
  approaches: 'Approaches',
  holds: 'Holds',
  instrumentCheck: 'Instrument check',
  flightReview: 'Flight review',
  remarks: 'Remarks',
  id: 'ID',
  carriedForward: 'Carried forward',
};

const MYFLIGHTBOOK: Headings = {
  aircraftTail: 'Tail Number',
  route: 'Route',
  totalHr: 'Total Flight Time',
  nightHr: 'Night',
  allLandings: 'Landings',
  dayFullStops: 'FS Day Landings',
  nightLandings: 'FS Night Landings',
  nightTouchAndGoes: 'Landings - Touch and Go (Night)',
  instrumentHr: 'IMC + Simulated Instrument',
  holds: 'Hold',
  instrumentCheck: 'Instrument Proficiency Check',
  remarks: 'Comments',
  simulatorHr: 'Ground Simulator',
  groundHr: 'Ground Instruction Received + Ground Instruction Given',
};

const FOREFLIGHT: Headings = {
  aircraftTail: 'AircraftID',
  totalHr: 'TotalTime',
  allLandings: 'AllLandings',
  dayFullStops: 'Landing Full-Stop Day | DayLandingsFullStop',
  dayTouchAndGoes: 'Landing Touch-and-Go Day',
  nightLandings: 'Landing Full-Stop Night | NightLandingsFullStop',
  nightTouchAndGoes: 'Landing Touch-and-Go Night',
  instrumentHr: 'ActualInstrument + SimulatedInstrument',
  approaches: 'Approach#',
  instrumentCheck: 'IPC (FAA) | IPC',
  flightReview: 'Flight Review (FAA)',
  checkride: 'Checkride (FAA) | Checkride',
  quotedRemarks: 'PilotComments',
  simulatorHr: 'SimulatedFlight',
  groundHr: 'GroundTraining + GroundTrainingGiven',
};

const LOGTEN: Headings = {
  date: 'flight_flightDate',
  aircraftTail: 'aircraft_aircraftID | flight_selectedAircraftID',
  from: 'flight_from',
  to: 'flight_to',
  totalHr: 'flight_totalTime',
  nightHr: 'flight_night',
  dayLandings: 'flight_dayLandings | Day Ldg',
  anyNightLandings: 'flight_nightLandings | Night Ldg',
  allLandings: 'flight_totalLandings',
  fullStops: 'flight_fullStops',
  touchAndGoes: 'flight_touchAndGoes',
  instrumentHr:
    'flight_actualInstrument + flight_simulatedInstrument | Actual Inst + Sim Inst + Hood',
  approaches: 'flight_selectedApproach# | flight_totalApproaches',
  holds: 'flight_holds',
  instrumentCheck: 'flight_instrumentProficiencyCheck',
  flightReview: 'flight_review',
  remarks: 'flight_remarks',
  simulatorHr: 'flight_simulator | Simulator',
  groundHr: 'flight_ground | Ground',
};

const GARMIN_PILOT: Headings = {
  from: 'Departure',
  to: 'Destination',
  totalHr: 'Total Duration',
  nightHr: 'Night Duration',
  anyNightLandings: 'Night Landings',
  instrumentHr: 'Actual Instrument Duration + Simulated Instrument Duration',
  approaches: 'Num Instrument Approaches',
  holds: 'Holding Patterns',
  simulatorHr: 'Simulator Duration',
  groundHr: 'Ground Instruction Duration',
};

const SPREADSHEET: Headings = {
  date: 'Flight date',
  aircraftTail: 'aircraftTail | Tail | Registration',
  totalHr: 'totalHr | Total',
  nightHr: 'nightHr | Night time',
  allLandings: 'Total landings',
  instrumentHr: 'instrumentHr | Instrument time | Instrument',
  holds: 'Holding',
  remarks: 'Notes',
};

const TABLES = [OWN, MYFLIGHTBOOK, FOREFLIGHT, LOGTEN, GARMIN_PILOT, SPREADSHEET];

/** A file may log these in two ways, and fill either on a row. They are never added together. */
const FILLED_EITHER_WAY: Meaning[] = [
  'aircraftTail',
  'dayFullStops',
  'nightLandings',
  'approaches',
  'flightReview',
];

export const FIELDS = Object.keys(OWN) as Field[];
export const REQUIRED_FIELDS: Field[] = ['date', 'aircraftTail', 'totalHr'];

export const headingOf = (field: Field): string => OWN[field];

const lettersOf = (heading: string) => heading.toLowerCase().replace(/[^a-z0-9#]/g, '');

const WAYS = TABLES.flatMap((table) =>
  Object.entries(table).flatMap(([meaning, ways]) =>
    ways
      .split('|')
      .map((way) => ({ meaning: meaning as Meaning, names: way.split('+').map(lettersOf) }))
  )
);

/** For each meaning, the ways that a file gives it, the best first. A way is one or more columns. */
export type Columns = Partial<Record<Meaning, number[][]>>;

export function columnsOf(headings: string[]): Columns {
  const present = headings.map((heading) =>
    lettersOf(heading.replace('#', '')).replace(/\d+$/, '#')
  );
  const ways: Columns = {};
  for (const { meaning, names } of WAYS) {
    const columns = present.flatMap((name, column) => (names.includes(name) ? column : []));
    if (columns.length > 0) (ways[meaning] ??= []).push(columns);
  }
  for (const [meaning, found] of Object.entries(ways)) {
    // Of two tables that share a heading, the one with more of its columns present.
    const fullest = found.find((way) => way.length > 1 && way.includes(found[0]![0]!));
    if (!FILLED_EITHER_WAY.includes(meaning as Meaning))
      ways[meaning as Meaning] = [fullest ?? found[0]!];
  }
  if (ways.remarks) {
    ways.remarks = [ways.remarks[0]!.slice(0, 1)];
    delete ways.quotedRemarks;
  }
  // Beside MyFlightbook's "Tail Number", "Aircraft ID" is a number of its own.
  if (present.includes('tailnumber')) ways.aircraftTail = [[present.indexOf('tailnumber')]];
  if (ways.from ?? ways.to) delete ways.route;
  return ways;
}
