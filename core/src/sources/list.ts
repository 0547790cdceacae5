import type { z } from 'zod';
import { cwa, gairmet, pirep, sigmet } from './advisories';
import { airspace } from './airspace';
import { guidance } from './guidance';
import { metar } from './metar';
import { neighbours } from './neighbours';
import { notam } from './notam';
import type { Reply, Scope, Source } from './source';
import { stadium } from './stadium';
import { taf } from './taf';
import { terrain } from './terrain';
import { tfr } from './tfr';
import { winds } from './winds';

/** Every source of a briefing, in the order of their banners. */
const SOURCES = [
  metar,
  taf,
  notam,
  tfr,
  sigmet,
  cwa,
  gairmet,
  pirep,
  neighbours,
  guidance,
  airspace,
  stadium,
  winds,
  terrain,
] as const;

type Listed<S extends Scope> = Extract<(typeof SOURCES)[number], Record<S, unknown>>;
export type AirportSourceName = Listed<'airport'>['name'];
/** A snapshot's replies, each under its source's name. */
export type Replies = Partial<Record<Source['name'], Reply>>;

export const sourcesFor = <S extends Scope>(scope: S) =>
  (SOURCES as readonly Source[]).filter(
    (source): source is Source & Required<Pick<Source, S>> => scope in source
  );

/** A snapshot's field for each source. They are optional, since an older snapshot lacks the newer ones. */
export const replyFields = <S extends Scope>(scope: S) =>
  Object.fromEntries(sourcesFor(scope).map(({ name, reply }) => [name, reply.optional()])) as {
    [One in Listed<S> as One['name']]: z.ZodOptional<One['reply']>;
  };
