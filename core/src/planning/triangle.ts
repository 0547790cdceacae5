import { toDegrees, toRadians, wrapDegrees } from '../geo';
import type { Wind } from './bulletin';

export interface WindTriangle {
  trueHeadingDeg: number;
  groundSpeedKt: number;
}

/** Undefined when the wind is too strong to hold the course or to make headway. */
export function solveTriangle(
  courseDeg: number,
  tasKt: number,
  wind: Wind
): WindTriangle | undefined {
  const offCourse = toRadians(wind.fromDeg - courseDeg);
  const correction = Math.asin((wind.kt * Math.sin(offCourse)) / tasKt);
  const groundSpeedKt = tasKt * Math.cos(correction) - wind.kt * Math.cos(offCourse);
  if (!(groundSpeedKt > 0.001)) return undefined;
  return { trueHeadingDeg: wrapDegrees(courseDeg + toDegrees(correction)), groundSpeedKt };
}
