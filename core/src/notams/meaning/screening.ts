// Plain searches, which cost far less than patterns, spare most notices the closure readers.
// A form added to rewording.ts or limitations.ts needs one of its words here.

const LIMIT_KEYWORDS = [
  'CLOS,CLD,SHUT,SNOCLO,NOT ,NO ,NON,UNAV,UNUS,UNS,UNFIT,U/S, OTS,OUT OF,INOP,DECOM,ABANDON,WITHDRAWN',
  'SUSPENDED,PROHIBITED,FORBIDDEN,BLOCKED,OBSTRUCTED,FLOODED',
  'ONLY,PPR,PN,PRI,RESTRICTED,RSTD,LTD,LIMITED,RESERVED, BA ',
]
  .join()
  .split(',');

export const saysClosed = (text: string): boolean =>
  text.includes('CLSD') || text.includes('CLOSED');

export const mayCloseOrLimit = (text: string): boolean =>
  saysClosed(text) || LIMIT_KEYWORDS.some((word) => text.includes(word));
