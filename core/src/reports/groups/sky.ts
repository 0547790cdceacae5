import { parseDigits } from '../digits';
import { CLOUD_TYPE_CODES } from '../plain/vocabulary';
import { group } from '../scan/reader';
import { follows } from '../span';
import type { CloudLayer, Conditions, Cover, Sky, Span } from '../types';
import { inMetres, setVisibility } from './visibility';

/** The conditions' sky, created if need be, with its span extended over this group. */
function extendSky(conditions: Conditions, span: Span): Sky {
  const sky = (conditions.sky ??= {
    ceiling: 'none',
    ceilingFt: undefined,
    mayBeFt: undefined,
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
  if (formsCeiling(layer) && baseFt !== undefined) {
    sky.ceilingFt = Math.min(sky.ceilingFt ?? Infinity, baseFt);
    if (sky.ceiling === 'none') sky.ceiling = 'known';
  } else if (formsCeiling(layer) || cover === undefined) {
    // Layers are listed upward, so one with no height lies above any ceiling before it.
    const aboveCeiling = sky.ceiling === 'known' && (baseFt ?? Infinity) >= (sky.ceilingFt ?? 0);
    // "///CB" after measured layers is convective cloud detected by radar, not another layer.
    const typeOnly = !cover && baseFt === undefined && layer.cloudType && sky.layers.length > 0;
    if (!aboveCeiling && !typeOnly) markCeilingUnknown(sky);
  }
  sky.layers.push(layer);
}

/** BKN008, FEW030CB, VV002, and each with slashes for what was not measured. */
export const layer = group(
  'FSBOV/',
  `(?:(FEW|SCT|BKN|OVC|VV)|///)(?:(\\d{3})|///)(?:///|(${CLOUD_TYPE_CODES}))?`,
  (parts, { conditions }, span) =>
    addLayer(conditions, {
      cover: parts[1] as Cover | undefined,
      baseFt: parts[2] === undefined ? undefined : parseDigits(parts[2]) * 100,
      cloudType: parts[3],
      span,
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

const clearSky = group('CSN', /(CLR|SKC|NSC|NCD)/, (parts, { conditions }, span) => {
  extendSky(conditions, span).clear = parts[1] as Sky['clear'];
});

/** 10 km or more, no significant weather, and no cloud below 5,000 ft. */
const cavok = group('C', /CAVOK/, (_, draft, span) => {
  if (!setVisibility(draft, inMetres(9999, span))) return false;
  extendSky(draft.conditions, span).clear = 'CAVOK';
  draft.conditions.weather ??= [];
  return true;
});

export const SKY_READERS = [
  layer,
  clearSky,
  cavok,
  convectiveCloud,
  detachedCloudType,
  obscuredSky,
];
