import { decodeTfr } from '../../src/tfrs';

export const NOW = Date.parse('2027-01-06T12:00:00Z');
export const CENTRE = '400000N1050000W';

export const notice = (area, { subject = 'ALL ACFT FLT OPS', tail = '' } = {}) =>
  `!FDC 7/0101 ZDV CO..AIRSPACE FORT EXAMPLE, CO..TEMPORARY FLIGHT RESTRICTIONS. PURSUANT TO 14 CFR 99.7, SPECIAL SECURITY INSTRUCTIONS, ${subject} ARE PROHIBITED: WI AN AREA DEFINED AS ${area}. ${tail} 2701040000-2701200000`;

export function read(raw) {
  const result = decodeTfr(raw, NOW);
  if ('refused' in result) throw new Error(result.message);
  return result;
}

const tags = (fields) =>
  Object.entries(fields)
    .map(([name, value]) => `<${name}>${value}</${name}>`)
    .join('');

export const xmlArea = ({ corners, upper = [3000, 'FT', 'HEI'], more = '', shapes = '' }) =>
  tags({
    TFRAreaGroup: tags({
      aseTFRArea:
        tags({
          valDistVerUpper: upper[0],
          uomDistVerUpper: upper[1],
          codeDistVerUpper: upper[2],
          valDistVerLower: 0,
          uomDistVerLower: 'FT',
        }) + more,
      abdMergedArea: corners
        .map(([lat, lon]) => tags({ Avx: tags({ geoLat: `${lat}N`, geoLong: `${-lon}W` }) }))
        .join(''),
      aseShapes: shapes,
    }),
  });

export const xmlFile = (areas, text) =>
  '\uFEFF' +
  tags({
    'XNOTAM-Update': tags({
      Group: tags({
        Add: tags({
          Not: tags({
            NotUid: tags({ dateIndexYear: 2027, noSeqNo: '0101' }),
            dateEffective: '2027-01-05T15:00:00',
            dateExpire: '2027-01-19T23:00:00',
            codeTimeZone: 'MST',
            TfrNot: tags({ codeType: '99.7' }) + areas,
            txtDescrUSNS: text,
          }),
        }),
      }),
    }),
  });
