import type { TfrRecord } from '@preflight/core/api';
import { passesWithin, type Point } from '@preflight/core/geo';
import { tfrToRecord, type Tfr } from '@preflight/core/tfrs';
import { formatZulu, type TimeSpan } from '@preflight/core/time';
import type { Clock } from '../context';
import type { Sources } from '../sources';
import { isComing, type Game } from '../sources/stadiums';
import { switchedOff, type AreaPart } from './area';
import { legsAlong } from './placeIndex';
import { statusOf } from './status';

const NEAR_NM = 20;

type TimedGame = Game & TimeSpan;

const isTimed = (game: Game): game is TimedGame => Boolean(game.from && game.to);

/** The FAA's standing notice gives the heights, and its list the ring and the times. */
function restrictionFor(games: TimedGame[]): Tfr {
  const [{ venue, shapes = [], from: activeFrom }] = games as [TimedGame];
  const lines = games.map(
    ({ event = 'Event', from, to }) =>
      `${event}: ${formatZulu(from, 0)} to about ${formatZulu(to, from)}`
  );
  return {
    id: venue,
    name: venue,
    kind: 'stadium',
    barred: 'everyone',
    extent: shapes.length > 0 ? 'drawn' : 'undrawn',
    areas: shapes.map((shape) => ({
      ...shape,
      floor: { ft: 0, datum: 'AGL' },
      ceiling: { ft: 3000, datum: 'AGL' },
      periods: games.map(({ from, to }) => ({ from, to })),
      estimatedEnd: true,
    })),
    activeFrom,
    activeTo: Math.max(...games.map(({ to }) => to)),
    text: lines.join('\n'),
  };
}

/** One TFR for each venue, with a period for each of its games. */
export function stadiumPart({ mirrors: { stadium } }: Sources, clock: Clock): AreaPart<TfrRecord> {
  if (!stadium) return switchedOff('stadium');
  const listed = stadium.entries.derive(() => stadium.entries.all());

  /** A game with no ring may be anywhere. */
  function gamesNear(path: Point[]): Game[] {
    const [legs, now] = [legsAlong(path), clock()];
    return listed().filter(
      (game) =>
        isComing(game, now) &&
        (game.shapes?.some((ring) => legs.some((leg) => passesWithin(ring, leg, NEAR_NM))) ?? true)
    );
  }

  return {
    status: () => statusOf('stadium', stadium.status()),
    near(path) {
      const byVenue = new Map<string, TimedGame[]>();
      const games = gamesNear(path).filter(isTimed);
      for (const game of games.sort((a, b) => a.from - b.from)) {
        // Venues can share a name, so the ring is part of the key.
        const key = `${game.venue} ${game.shapes?.[0]?.polygon[0] ?? game.from}`;
        byVenue.set(key, [...(byVenue.get(key) ?? []), game]);
      }
      return [...byVenue.values()].map(restrictionFor).map(tfrToRecord);
    },
    gap(path) {
      const untimed = gamesNear(path).find((game) => !isTimed(game));
      return untimed && `The times of an event at ${untimed.venue} could not be read.`;
    },
  };
}
