import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { z } from 'zod';
import { fromIso } from '../time';

// The parts of the FAA's XNOTAM file that matter. An empty element arrives as ''.

const listOf = <Item extends z.ZodType>(item: Item) =>
  z.preprocess((value) => (value ? [value].flat() : []), z.array(item));
const optional = <Value extends z.ZodType>(value: Value) =>
  z.preprocess((text) => text || undefined, value.optional());
const text = optional(z.string());
const amount = optional(z.coerce.number());

/** UTC, whatever `codeTimeZone` says, and written without a Z. */
const time = optional(
  z
    .string()
    .transform((iso) => fromIso(`${iso.replace(/Z$/, '')}Z`))
    .pipe(z.number())
);

/** "32.69583333N". */
const degrees = (limit: number) =>
  z
    .string()
    .regex(/^\d{1,3}(\.\d+)?[NSEW]$/)
    .transform((angle) => parseFloat(angle) * (/[SW]/.test(angle) ? -1 : 1))
    .pipe(z.number().min(-limit).max(limit));

const vertex = z.object({
  codeType: text,
  geoLat: optional(degrees(90)),
  geoLong: optional(degrees(180)),
  valRadiusArc: amount,
  uomRadiusArc: text,
});

const areaGroup = z.object({
  aseTFRArea: z.object({
    valDistVerLower: amount,
    uomDistVerLower: text,
    codeDistVerLower: text,
    valDistVerUpper: amount,
    uomDistVerUpper: text,
    codeDistVerUpper: text,
    dayCode: listOf(z.string()),
    ScheduleGroup: listOf(
      z.object({
        isTimeSeparate: text,
        dateEffective: time,
        dateExpire: time,
        startTime: text,
        endTime: text,
      })
    ),
  }),
  abdMergedArea: listOf(z.object({ Avx: listOf(vertex) })),
  aseShapes: listOf(z.object({ Abd: listOf(z.object({ Avx: listOf(vertex) })) })),
});

const notice = z.object({
  NotUid: z.object({ dateIndexYear: z.string(), noSeqNo: z.string() }),
  dateEffective: time,
  dateExpire: time,
  AffLocGroup: listOf(z.object({ txtNameCity: text, txtNameUSState: text })),
  TfrNot: optional(z.object({ codeType: text, TFRAreaGroup: listOf(areaGroup) })),
  txtDescrUSNS: text,
  txtDescrTraditional: text,
});

const file = z.object({
  'XNOTAM-Update': z.object({ Group: z.object({ Add: z.object({ Not: notice }) }) }),
});

export type XmlNotice = z.infer<typeof notice>;
export type XmlAreaGroup = z.infer<typeof areaGroup>;

const parser = new XMLParser({
  parseTagValue: false,
  // A web page and radial fixes, which are most of the file and say nothing new.
  stopNodes: ['*.txtDescrModern', '*.Frd'],
});

/** Undefined for a file that is cut short, or is something else. */
export function parseNotice(xml: string): XmlNotice | undefined {
  try {
    if (XMLValidator.validate(xml) !== true) return undefined;
    return file.parse(parser.parse(xml))['XNOTAM-Update'].Group.Add.Not;
  } catch {
    return undefined;
  }
}
