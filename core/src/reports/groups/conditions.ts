import { SKY_READERS } from './sky';
import { COMMON_VISIBILITY_READERS, RARE_VISIBILITY_READERS } from './visibility';
import { WEATHER_READERS } from './weather';
import { RARE_WIND_READERS, wind } from './wind';

/** The groups that observations, trends and forecasts share, commonest first. */
export const CONDITION_READERS = [
  wind,
  ...COMMON_VISIBILITY_READERS,
  ...SKY_READERS,
  ...WEATHER_READERS,
  ...RARE_WIND_READERS,
  ...RARE_VISIBILITY_READERS,
];
