import type { Authority } from '../authorities';
import { landingsOf, nightLandingsOf } from '../logbook/entry';
import {
  bothChecks,
  canadianInstrument,
  faaFlightReview,
  faaInstrument,
  recencyCheck,
  type CurrencyCheck,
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

const ANY = { noun: 'landing', countIn: landingsOf };
const BY_NIGHT = { noun: 'night landing', countIn: nightLandingsOf };
const threeLandings = recencyCheck({ ...ANY, needed: 3, within: [90, 'days'] });

const threeByDay = (citation: string): Rule => ({
  citation,
  requirement: '3 day landings in 90 days',
  check: recencyCheck({
    noun: 'day landing',
    countIn: ({ dayLandings }) => dayLandings,
    needed: 3,
    within: [90, 'days'],
  }),
});

const threeByNight = (citation: string): Rule => ({
  citation,
  requirement: '3 night landings in 90 days',
  check: recencyCheck({ ...BY_NIGHT, needed: 3, within: [90, 'days'] }),
});

const assumptionsText = (aircraft: string, more: string) =>
  `Assumes that you flew a takeoff for each landing, all in one ${aircraft}. ${more}`;

export const RULEBOOKS: Record<Authority, Rulebook> = {
  FAA: {
    rules: {
      day: {
        citation: '14 CFR 61.57(a)',
        requirement: '3 landings in 90 days',
        check: threeLandings,
      },
      night: {
        citation: '14 CFR 61.57(b)',
        requirement: '3 full-stop night landings in 90 days',
        check: recencyCheck({
          noun: 'full-stop night landing',
          countIn: ({ nightLandings }) => nightLandings,
          needed: 3,
          within: [90, 'days'],
        }),
      },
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
      day: {
        citation: 'FCL.060(b)(1)',
        requirement: '3 landings in 90 days',
        check: threeLandings,
      },
      night: {
        citation: 'FCL.060(b)(2)',
        requirement: '3 landings in 90 days, 1 of them at night',
        check: bothChecks(
          threeLandings,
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
      day: {
        citation: 'CAR 401.05(2)(b)',
        requirement: '5 landings in 6 months',
        check: recencyCheck({ ...ANY, needed: 5, within: [6, 'months'] }),
      },
      night: {
        citation: 'CAR 401.05(2)(b)',
        requirement: '5 night landings in 6 months',
        check: recencyCheck({ ...BY_NIGHT, needed: 5, within: [6, 'months'] }),
      },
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
    rules: { day: threeByDay('CASR 61.395'), night: threeByNight('CASR 61.395') },
    assumptions: assumptionsText(
      'category',
      'Night landings are not counted for day, and a check does not stand in for landings.'
    ),
  },
  CAANZ: {
    rules: { day: threeByDay('CAR 61.37(b)'), night: threeByNight('CAR 61.37(c)') },
    assumptions: assumptionsText(
      'type, as pilot in command',
      'Competence shown to an instructor does not stand in for landings.'
    ),
  },
};
