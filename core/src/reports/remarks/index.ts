import type { MetarDraft, NoteReader } from '../scan/reader';
import { AIR_NOTES } from './air';
import { PRECIPITATION_NOTES } from './precipitation';
import { SKY_NOTES } from './sky';
import { STATION_NOTES } from './station';
import { STORM_NOTES } from './storms';
import { VISIBILITY_NOTES } from './visibility';
import { WIND_NOTES } from './wind';

/** In the order tried. Storms come last, since a sighting takes any bare weather or cloud code. */
export const REMARK_NOTES: NoteReader<MetarDraft>[] = [
  ...AIR_NOTES,
  ...STATION_NOTES,
  ...PRECIPITATION_NOTES,
  ...WIND_NOTES,
  ...VISIBILITY_NOTES,
  ...SKY_NOTES,
  ...STORM_NOTES,
];
