import { cornersOf, distanceNm, unwrapLongitude, type Point } from '../geo';
import { formatDistance } from '../units';
import { positionsIn } from './text/tokens';
import type { Tfr, TfrArea } from './types';

/** A position, then the same place as a navaid's radial and distance: "(DEN270010.5)". */
const RESTATED = /(\d{6}[NS]\/?\d{7}[EW]) ?\(([A-Z]{3})(\d{3})(\d{3}(?:\.\d)?)\)/g;
const SAME_PLACE_NM = 0.1;

function angleText(degrees: number, positive: string, negative: string): string {
  const minutes = Math.round(Math.abs(degrees) * 60);
  const side = degrees < 0 ? negative : positive;
  return `${Math.floor(minutes / 60)}°${String(minutes % 60).padStart(2, '0')}′${side}`;
}

function placeText(point: Point, { text }: Tfr): string {
  const position = `${angleText(point.lat, 'N', 'S')} ${angleText(point.lon, 'E', 'W')}`;
  const [, , navaid, radial, miles] =
    [...text.matchAll(RESTATED)].find(([, written = '']) =>
      positionsIn(written).some((at) => distanceNm(at, point) < SAME_PLACE_NM)
    ) ?? [];
  if (!navaid) return position;
  return Number(miles) === 0
    ? `${position}, at ${navaid}`
    : `${position}, ${Number(miles)} nm from ${navaid} on its ${radial}° radial`;
}

/** An area's size and place: "30 nm radius of 39°45′N 105°15′W". */
export function describeExtent({ circle, polygon, holes }: TfrArea, tfr: Tfr): string {
  if (circle) return `${Number(circle.radiusNm.toFixed(2))} nm radius of ${placeText(circle, tfr)}`;
  const corners = cornersOf(polygon);
  const lats = corners.map(({ lat }) => lat);
  const lons = corners.map(({ lon }) => unwrapLongitude(lon, corners[0]!.lon));
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lons), Math.max(...lons)];
  const middle = { lat: (south + north) / 2, lon: unwrapLongitude((west + east) / 2, 0) };
  const across = formatDistance(distanceNm({ ...middle, lon: west }, { ...middle, lon: east }));
  const down = formatDistance(distanceNm({ ...middle, lat: south }, { ...middle, lat: north }));
  const cut = holes?.length ? ', with a part cut out' : '';
  return `About ${across} east to west by ${down} north to south, around ${placeText(middle, tfr)}${cut}`;
}
