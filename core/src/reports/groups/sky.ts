import { digitsAt, parseDigits } from '../digits';
import { CLOUD_TYPE_CODES } from '../plain/vocabulary';
import { endGroup, ending } from '../scan/cursor';
import { group, startingWith } from '../scan/reader';
import { follows } from '../span';
import type { CloudLayer, Conditions, Cover, Sky, Span } from '../types';
import { inMetres, setVisibility } from './visibility';

/** The conditions' sky, created if need be, with its span extended over this group. */
function extendSky(conditions: Conditions, span: Span): Sky {
  const sky = (conditions.sky ??= {
    ceiling: 'none',
    ceilingFt: undefined,
    layers: [],
    clear: undefined,
    span: { start: span.start, end: span.end },
  });
  sky.span.end = span.end;
  return sky;
}

function markCeilingUnknown(sky: Sky, lowestFt = 0): void {
  sky.ceiling = 'unknown';
  sky.mayBeFt = Math.min(sky.mayBeFt ?? Infinity, lowestFt);
}

/** A few or scattered clouds are no ceiling at any height. Any other layer may be one. */
export function addUnreadLayer(conditions: Conditions, text: string, span: Span): void {
  const sky = extendSky(conditions, span);
  const cover = /^(FEW|SCT)\d{1,4}(?:CB|TCU)?$/.exec(text)?.[1] as Cover | undefined;
  if (cover) {
    sky.layers.push({ cover, baseFt: undefined, cloudType: /CB|TCU/.exec(text)?.[0], span });
    return;
  }
  // Whichever digit is missing, the height is at least what the other two give.
  const twoDigits = /^(?:BKN|OVC|VV)(\d\d)(?:CB|TCU)?$/.exec(text)?.[1];
  markCeilingUnknown(sky, parseDigits(twoDigits ?? '0') * 100);
}

export const formsCeiling = ({ cover }: CloudLayer): boolean =>
  cover === 'BKN' || cover === 'OVC' || cover === 'VV';

function addLayer(conditions: Conditions, layer: CloudLayer): void {
  const sky = extendSky(conditions, layer.span);
  const { cover, baseFt } = layer;
  const isCeiling = formsCeiling(layer);
  if (isCeiling && baseFt !== undefined) {
    if (sky.ceilingFt === undefined || baseFt < sky.ceilingFt) sky.ceilingFt = baseFt;
    if (sky.ceiling === 'none') sky.ceiling = 'known';
  } else if (isCeiling || cover === undefined) {
    // Layers are listed upward, so one with no height lies above any ceiling before it.
    const aboveCeiling = sky.ceiling === 'known' && (baseFt ?? Infinity) >= (sky.ceilingFt ?? 0);
    // "///CB" after measured layers is convective cloud detected by radar, not another layer.
    const typeOnly = !cover && baseFt === undefined && layer.cloudType && sky.layers.length > 0;
    if (!aboveCeiling && !typeOnly) markCeilingUnknown(sky);
  }
  const { layers } = sky;
  if (layers.length === 0) sky.layers = [layer];
  else layers[layers.length] = layer;
}

const NOT_MEASURED = '///';
const CLOUD_TYPE = ending(`(?:${NOT_MEASURED}|(${CLOUD_TYPE_CODES}))?`);

/** BKN008, FEW030CB, VV002, and each with slashes for what was not measured. */
export const LAYER_READERS = (['FEW', 'SCT', 'BKN', 'OVC', 'VV', undefined] as const).map((cover) =>
  startingWith(cover ?? NOT_MEASURED, (cursor, at, { conditions }) => {
    const hundreds = digitsAt(cursor.text, at, 3);
    const baseFt = hundreds >= 0 ? hundreds * 100 : undefined;
    if (baseFt === undefined && !cursor.text.startsWith(NOT_MEASURED, at)) return false;
    const span = endGroup(cursor, at + 3, CLOUD_TYPE);
    if (span) addLayer(conditions, { cover, baseFt, cloudType: cursor.suffix, span });
    return !!span;
  })
);

/** ///CB. */
const convectiveCloud = group('/', /\/{2,5}(CB|TCU)/, (parts, { conditions }, span) =>
  addLayer(conditions, { cover: undefined, baseFt: undefined, cloudType: parts[1], span })
);

/** The CB of "FEW030 CB". */
const detachedCloudType = group('CT', /(CB|TCU)/, (parts, { conditions }, span) => {
  const last = conditions.sky?.layers[conditions.sky.layers.length - 1];
  if (!last || last.cloudType || !follows(last.span, span)) return false;
  last.cloudType = parts[1];
  last.span = { start: last.span.start, end: extendSky(conditions, span).span.end };
  return true;
});

const obscuredSky = group('S', /SKY OBS(?:C|CURED)?/, (_, { conditions }, span) =>
  addLayer(conditions, { cover: 'VV', baseFt: undefined, cloudType: undefined, span })
);

const clearSkies = (['CLR', 'SKC', 'NSC', 'NCD'] as const).map((word) =>
  startingWith(word, (cursor, at, { conditions }) => {
    const span = endGroup(cursor, at);
    if (span) extendSky(conditions, span).clear = word;
    return !!span;
  })
);

/** 10 km or more, no significant weather, and no cloud below 5,000 ft. */
const cavok = startingWith('CAVOK', (cursor, at, draft) => {
  const span = endGroup(cursor, at);
  if (!span || !setVisibility(draft, inMetres(9999, span))) return false;
  extendSky(draft.conditions, span).clear = 'CAVOK';
  draft.conditions.weather ??= [];
  return true;
});

export const SKY_READERS = [
  ...LAYER_READERS,
  ...clearSkies,
  cavok,
  convectiveCloud,
  detachedCloudType,
  obscuredSky,
];
