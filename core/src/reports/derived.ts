import { HPA_PER_INHG } from '../units';
import type { Metar } from './types';

/** Saturation vapour pressure in hPa, by the Magnus formula. */
const vapourPressure = (celsius: number) =>
  6.1094 * Math.exp((17.625 * celsius) / (celsius + 243.04));

export function temperatureSpreadC({ temperatureC, dewpointC }: Metar): number | undefined {
  return temperatureC && dewpointC && Math.round((temperatureC.value - dewpointC.value) * 10) / 10;
}

/** Percent. */
export function relativeHumidity({ temperatureC, dewpointC }: Metar): number | undefined {
  if (!temperatureC || !dewpointC) return undefined;
  const ratio = vapourPressure(dewpointC.value) / vapourPressure(temperatureC.value);
  return Math.min(100, ratio * 100);
}

/** The height in the standard atmosphere with this air's density. Moisture counts when known. */
export function densityAltitudeFt(metar: Metar, elevationFt: number): number | undefined {
  const { temperatureC, dewpointC, altimeterInHg } = metar;
  if (!temperatureC || !altimeterInHg) return undefined;
  const stationInHg =
    (altimeterInHg.value ** 0.190263 - 1.31295e-5 * elevationFt) ** (1 / 0.190263);
  const stationHpa = stationInHg * HPA_PER_INHG;
  const vapourShare = dewpointC ? vapourPressure(dewpointC.value) / stationHpa : 0;
  const virtualKelvin = (temperatureC.value + 273.15) / (1 - 0.378 * vapourShare);
  const densityRatio = (stationHpa / 1013.25) * (288.15 / virtualKelvin);
  return 145_442 * (1 - densityRatio ** 0.234969);
}
