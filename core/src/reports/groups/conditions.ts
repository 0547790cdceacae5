import { SKY_READERS } from './sky';
import { fractionalMiles, prevailingVisibility, RARE_VISIBILITY_READERS } from './visibility';
import { WEATHER_READERS } from './weather';
import { RARE_WIND_READERS, wind } from './wind';

/** The groups that observations, trends and forecasts share, commonest first. */
export const CONDITION_READERS = [
  wind,
  prevailingVisibility,
  fractionalMiles,
  ...SKY_READERS,
  ...WEATHER_READERS,
  ...RARE_WIND_READERS,
  ...RARE_VISIBILITY_READERS,
];
