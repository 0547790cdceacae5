// DC notices name their area and leave its outline to 14 CFR 93.335, or give it in radials.

const DCA = '385134N0770211W';
const ARMEL = '385605N0772800W';

const FRZ =
  `385931N0771830W THEN CLOCKWISE ON A 15NM ARC CENTERED ON ${DCA} TO 390628N0770432W ` +
  `TO 390218N0765038W TO 385901N0764832W THEN CLOCKWISE ON A 13NM ARC CENTERED ON ${DCA} ` +
  'TO 385053N0771848W TO POINT OF ORIGIN SFC-17999FT MSL ' +
  'EXCLUDING AN AREA DEFINED AS 1NM RADIUS OF 385629N0764620W';

const SFRA = `30NM RADIUS OF ${DCA} SFC-17999FT MSL`;

const LEESBURG =
  `390139N0773827W THEN CLOCKWISE ON A 30NM ARC CENTERED ON ${DCA} TO 391242N0772930W ` +
  `TO 390303N0772837W THEN COUNTERCLOCKWISE ON A 7NM ARC CENTERED ON ${ARMEL} ` +
  'TO 390139N0773326W TO POINT OF ORIGIN SFC-17999FT MSL';

const CITES_THE_RULE = /\b93\.33[579]\b/;
/** A notice for drones, or a temporary restriction that only mentions the permanent areas. */
const HAS_ANOTHER_SUBJECT = /^.{0,300}\b(?:UAS|UNMANNED|TEMPORARY)\b|\bAN AREA DEFINED AS\b/;
const AREA_NAME =
  /\b(?:(FRZ|FLIGHT RESTRICTED ZONE)|(LMA|LEESBURG MANEUVERING)|SFRA|SPECIAL FLIGHT RULES)\b/;

/** The first permanent DC area that a notice names, written as an ordinary TFR area. */
export function dcAreaText(body: string): string | undefined {
  const isPermanent = CITES_THE_RULE.test(body) && !HAS_ANOTHER_SUBJECT.test(body);
  const named = isPermanent ? AREA_NAME.exec(body) : null;
  if (!named) return undefined;
  return `AN AREA DEFINED AS ${named[1] ? FRZ : named[2] ? LEESBURG : SFRA}`;
}
