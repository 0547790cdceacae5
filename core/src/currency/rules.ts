import type { Authority } from '../authorities';
import { landingsOf, nightLandingsOf } from '../logbook/entry';
import {
  bothChecks,
  canadianInstrument,
  faaFlightReview,
  faaInstrument,
  recencyCheck,
  type CurrencyCheck,
  type Recency,
} from './checks';

export const CURRENCY_KINDS = ['day', 'night', 'ifr', 'review'] as const;
export type CurrencyKind = (typeof CURRENCY_KINDS)[number];

interface Rule {
  citation: string;
  requirement: string;
  check: CurrencyCheck;
}

interface Rulebook {
  /** A rule that is unconfirmed, or needs more than the log holds, is left out. */
  rules: Partial<Record<CurrencyKind, Rule>>;
  assumptions: string;
}

type Landing = Pick<Recency, 'noun' | 'countIn'>;

const ANY: Landing = { noun: 'landing', countIn: landingsOf };
const BY_DAY: Landing = { noun: 'day landing', countIn: ({ dayLandings }) => dayLandings };
const BY_NIGHT: Landing = { noun: 'night landing', countIn: nightLandingsOf };
/** For how long a full stop by night counts with the FAA. */
export const FULL_STOP_DAYS = 90;
const FULL_STOP_BY_NIGHT: Landing = {
  noun: 'full-stop night landing',
  countIn: ({ nightLandings }) => nightLandings,
};

const landings = (
  citation: string,
  needed: number,
  kind: Landing,
  ...within: Recency['within']
): Rule => ({
  citation,
  requirement: `${needed} ${kind.noun}s in ${within.join(' ')}`,
  check: recencyCheck({ ...kind, needed, within }),
});

const assumptionsText = (aircraft: string, more: string) =>
  `Assumes that you flew a takeoff for each landing, all in one ${aircraft}. ${more}`;

export const RULEBOOKS: Record<Authority, Rulebook> = {
  FAA: {
    rules: {
      day: landings('14 CFR 61.57(a)', 3, ANY, 90, 'days'),
      night: landings('14 CFR 61.57(b)', 3, FULL_STOP_BY_NIGHT, FULL_STOP_DAYS, 'days'),
      ifr: {
        citation: '14 CFR 61.57(c)',
        requirement: '6 approaches and a hold, or a check, in 6 calendar months',
        check: faaInstrument,
      },
      review: {
        citation: '14 CFR 61.56(c)',
        requirement: 'A review or checkride in 24 calendar months',
        check: faaFlightReview,
      },
    },
    assumptions: assumptionsText(
      'category and class, with no tailwheel',
      'Night means from 1 hour after sunset to 1 hour before sunrise. Approaches are taken to include intercepting and tracking.'
    ),
  },
  EASA: {
    rules: {
      day: landings('FCL.060(b)(1)', 3, ANY, 90, 'days'),
      night: {
        citation: 'FCL.060(b)(2)',
        requirement: '3 landings in 90 days, 1 of them at night',
        check: bothChecks(
          recencyCheck({ ...ANY, needed: 3, within: [90, 'days'] }),
          recencyCheck({ ...BY_NIGHT, needed: 1, within: [90, 'days'] })
        ),
      },
    },
    assumptions: assumptionsText(
      'type or class',
      'An instrument rating, which waives the night landing, is not taken into account.'
    ),
  },
  TC: {
    rules: {
      day: landings('CAR 401.05(2)(b)', 5, ANY, 6, 'months'),
      night: landings('CAR 401.05(2)(b)', 5, BY_NIGHT, 6, 'months'),
      ifr: {
        citation: 'CAR 401.05(3) and (3.1)',
        requirement:
          'A check in 24 months and, from the seventh month on, 6 approaches in 6 months',
        check: canadianInstrument,
      },
    },
    assumptions: assumptionsText('category and class', 'Months are counted from date to date.'),
  },
  CASA: {
    rules: {
      day: landings('CASR 61.395', 3, BY_DAY, 90, 'days'),
      night: landings('CASR 61.395', 3, BY_NIGHT, 90, 'days'),
    },
    assumptions: assumptionsText(
      'category',
      'Night landings are not counted for day, and a check does not stand in for landings.'
    ),
  },
  CAANZ: {
    rules: {
      day: landings('CAR 61.37(b)', 3, BY_DAY, 90, 'days'),
      night: landings('CAR 61.37(c)', 3, BY_NIGHT, 90, 'days'),
    },
    assumptions: assumptionsText(
      'type, as pilot in command',
      'Competence shown to an instructor does not stand in for landings.'
    ),
  },
};
