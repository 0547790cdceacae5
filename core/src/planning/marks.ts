import { isConvective } from '../advisories';
import { barsFlight } from '../airspace';
import type { Point, Shape, Stretch } from '../geo';
import { activeSpans, barredFrom } from '../tfrs';
import { CATEGORY_TONES, type Encounter } from '../verdict';
import type { ListedAirspace } from './airspace';
import type { RouteBriefing } from './briefing';
import { withTimingMargin } from './crossings';

// What the map and the profile draw, besides the route and the ground.

type MarkTone = 'red' | 'amber' | 'magenta' | 'blue' | 'green' | 'grey';

export interface AreaMark {
  /** Its kind and name: "tfr-7/4101". */
  key: string;
  shape: Shape;
  tone: MarkTone;
  /** It is filled, since it is or may be in effect. The others are outlines. */
  solid: boolean;
  /** Where the route is in, over or under it, with its heights above sea level. */
  bands: (Stretch & { floorFt: number; ceilingFt: number })[];
}

export interface DotMark extends Point {
  key: string;
  tone: MarkTone;
  atNm: number;
  /** Above sea level. Without it the dot is on the map only. */
  ft?: number;
}

/** Solid if it bars all aircraft at any time in the flight, wherever the flight then is. */
const tfrMarks = ({ tfrs, crossings, departure, destination }: RouteBriefing): AreaMark[] =>
  tfrs.flatMap((tfr) =>
    tfr.areas.map((area) => {
      const during = withTimingMargin({ from: departure.at, to: destination.at });
      const solid = barredFrom(tfr, area) === 'everyone' && activeSpans(area, during).length > 0;
      return {
        key: `tfr-${tfr.id}`,
        shape: area,
        tone: solid ? 'red' : 'amber',
        solid,
        bands: crossings.filter((one) => solid && one.area === area && !one.beside),
      };
    })
  );

/** Blue and magenta, as on a sectional chart. */
export const airspaceTone = ({ area, status }: ListedAirspace): MarkTone =>
  status.activity === 'inactive' ? 'grey' : barsFlight(area) ? 'blue' : 'magenta';

const airspaceMarks = ({ airspace }: RouteBriefing): AreaMark[] =>
  airspace.map((listed) => ({
    key: `airspace-${listed.area.name}`,
    shape: listed.area,
    tone: airspaceTone(listed),
    solid: listed.status.activity === 'active' || airspaceTone(listed) === 'blue',
    bands: listed.crossings.filter(({ layer }) => layer === listed.area.layers[0]),
  }));

/** On the profile, a station is drawn at its ceiling. */
const stationMarks = ({ stations }: RouteBriefing): DotMark[] =>
  stations.map(({ stationIcao, lat, lon, atNm, category, cloudBaseFt }) => ({
    key: `station-${stationIcao}`,
    lat,
    lon,
    atNm,
    tone: CATEGORY_TONES[category],
    ft: cloudBaseFt,
  }));

/** A storm area is red wherever it lies. */
export function encounterTone({ report, level }: Encounter): MarkTone {
  if (level === 'NO_GO' || (report.kind !== 'pirep' && isConvective(report.hazard))) return 'red';
  return level === 'CAUTION' ? 'amber' : 'grey';
}

/** The outlines to draw. The freezing level's lines are left out, as they bound nothing. */
export const encounterShapes = ({ report }: Encounter): Shape[] =>
  report.kind === 'pirep' || report.hazard === 'freezingLevel' ? [] : report.shapes;

const advisoryMarks = ({ advisories }: RouteBriefing): AreaMark[] =>
  advisories.flatMap((encounter) => {
    const { report, stretches } = encounter;
    if (report.kind === 'pirep') return [];
    const { name, hazard, baseFt = 0, topFt, topAbove } = report;
    const tone = encounterTone(encounter);
    const ceilingFt = topFt === undefined || topAbove ? Infinity : topFt;
    // Low cloud and wind near the ground have no top that could be drawn.
    const hasHeights = isConvective(hazard) || topFt !== undefined;
    const bands = hasHeights
      ? stretches.map((one) => ({ ...one, floorFt: baseFt, ceilingFt }))
      : [];
    return encounterShapes(encounter).map((shape, index) => ({
      key: `advisory-${name}-${hazard}`,
      shape,
      tone,
      solid: tone !== 'grey',
      bands: index === 0 ? bands : [],
    }));
  });

const pirepMarks = ({ advisories }: RouteBriefing): DotMark[] =>
  advisories.flatMap(({ report, level, stretches: [abeam] }) =>
    report.kind === 'pirep' && report.position && abeam && level === 'CAUTION'
      ? {
          ...report.position,
          key: `pirep-${report.raw}`,
          tone: 'amber',
          atNm: abeam.fromNm,
          ft: report.altitudeFt,
        }
      : []
  );

/** Later ones are drawn on top. */
export const routeMarks = (briefing: RouteBriefing): { areas: AreaMark[]; dots: DotMark[] } => ({
  areas: [...advisoryMarks(briefing), ...airspaceMarks(briefing), ...tfrMarks(briefing)],
  dots: [...stationMarks(briefing), ...pirepMarks(briefing)],
});
