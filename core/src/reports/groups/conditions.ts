import { SKY_READERS } from './sky';
import { COMMON_VISIBILITY_READERS, RARE_VISIBILITY_READERS } from './visibility';
import { WEATHER_READERS } from './weather';
import { WIND_READERS } from './wind';

/** The groups that observations, trends and forecasts share. */
export const CONDITION_READERS = [
  ...WIND_READERS,
  ...COMMON_VISIBILITY_READERS,
  ...SKY_READERS,
  ...WEATHER_READERS,
  ...RARE_VISIBILITY_READERS,
];
