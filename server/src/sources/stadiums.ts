import type { Shape } from '@preflight/core/geo';
import { DAY, HOUR, MINUTE, type Instant } from '@preflight/core/time';
import { z } from 'zod';
import { optionalUrlSchema, readSettings } from '../settings';
import { readLayer } from './arcGis';
import { polygonsSchema } from './geoJson';
import { isMassLoss, type MirrorContext, type Source } from './mirror';
import { UpstreamError } from './upstream';

/** The restriction for one game or race. A part that could not be read is absent. */
export interface Game {
  venue: string;
  event?: string;
  /** An hour before the start. */
  from?: Instant;
  /** The FAA's estimate. */
  to?: Instant;
  shapes?: Shape[];
  /** It has left the list without being called off, and stays until then. */
  staysUntil?: Instant;
}

const service = "The FAA's stadium service";
const LOOK_AHEAD = 7 * DAY;
/** A list may lack a game in error. */
const UNLISTED_STAY = 30 * MINUTE;
/** A game that is marked active later than this after its end has been left so by mistake. */
const LONGEST_OVERRUN = 6 * HOUR;

const settingsSchema = z.object({
  STADIUM_URL: optionalUrlSchema('https://services1.arcgis.com/n4Ot9Qz0t5espY4s'),
});

const text = z.coerce.string().trim().min(1).max(200).nullish().catch(undefined);
/** The lower limit tells milliseconds from seconds. */
const time = z.number().min(1e12).max(1e13).optional().catch(undefined);
const featureSchema = z.object({
  properties: z.object({
    GAME_DETAIL_ID: text,
    EVENT_NAME: text,
    VENUE: text,
    STATUS: text,
    IS_ACTIVE: text,
    GAME_DATE: time,
    END_DATE: time,
  }),
  geometry: polygonsSchema.optional().catch(undefined),
});

function gameOf(feature: unknown, now: Instant) {
  const { properties: fields, geometry: shapes } = featureSchema.safeParse(feature).data ?? {};
  const [venue, from, end] = [
    fields?.VENUE ?? 'Unnamed venue',
    fields?.GAME_DATE,
    fields?.END_DATE,
  ];
  const isActive = fields?.IS_ACTIVE === '1';
  const runsOver = isActive && end && end <= now + HOUR / 4 && now < end + LONGEST_OVERRUN;
  const to = runsOver ? now + HOUR / 2 : end && end > (from ?? 0) ? end : undefined;
  return {
    key: `${venue} ${fields?.GAME_DETAIL_ID ?? from}`,
    isOff: !isActive && fields?.STATUS?.toUpperCase() === 'NOT SCHEDULED',
    game: { venue, event: fields?.EVENT_NAME ?? undefined, from, to, shapes },
  };
}

export const isComing = ({ from, to }: Game, now: Instant): boolean =>
  (from ?? (to ?? now) - DAY) < now + LOOK_AHEAD && (to ?? (from ?? now) + DAY) > now;

/** The games of the coming week. A week may truly have none. */
export function stadiumSource({ env }: MirrorContext): Source<Game> | undefined {
  const { STADIUM_URL } = readSettings(settingsSchema, env);
  if (!STADIUM_URL) return undefined;
  return {
    name: 'stadium',
    service,
    intervalMs: 5 * MINUTE,
    retryMs: MINUTE,
    maxAgeMs: 30 * MINUTE,

    async poll({ now, signal, entries, saveAll }) {
      const features = await readLayer(STADIUM_URL, 'SEAMS_Production_View', { service, signal });
      const listed = features.map((feature) => gameOf(feature, now));
      const on = listed.filter(({ isOff }) => !isOff);
      if (on.filter(({ game }) => game.from && game.to && game.shapes).length < on.length / 2) {
        throw new UpstreamError(
          `${service} sent its games in an unexpected shape: most lack a GAME_DATE and an END_DATE in milliseconds, or a ring.`
        );
      }
      const keys = new Set(listed.map(({ key }) => key));
      const lacked = entries
        .keys()
        .flatMap((key) => (keys.has(key) ? [] : entries.get(key).map((game) => ({ key, game }))))
        .filter(
          ({ game }) => game.to && isComing(game, now) && (game.staysUntil ?? Infinity) > now
        );
      const justLost = lacked.filter(({ game }) => !game.staysUntil);
      for (const { game } of justLost) {
        game.staysUntil = isMassLoss(justLost.length) ? game.to : now + UNLISTED_STAY;
      }
      const coming = [...on.filter(({ game }) => isComing(game, now)), ...lacked];
      await saveAll(coming.map(({ key, game }) => [key, [game]]));
    },
  };
}
