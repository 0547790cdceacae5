export const WEEKDAYS = 'SUNDAY MONDAY TUESDAY WEDNESDAY THURSDAY FRIDAY SATURDAY'.split(' ');
export const MONTHS =
  'JANUARY FEBRUARY MARCH APRIL MAY JUNE JULY AUGUST SEPTEMBER OCTOBER NOVEMBER DECEMBER'.split(
    ' '
  );

const SPELLINGS = new Map<string, string>();
for (const name of [...WEEKDAYS, ...MONTHS]) {
  for (let end = 3; end <= name.length + 1; end++) SPELLINGS.set(`${name}S`.slice(0, end), name);
}

/** The place of "TUE", "TUES", "TUESDAY" or "TUESDAYS" among the names, or -1. */
export function indexOfName(names: string[], word: string): number {
  const name = SPELLINGS.get(word);
  return name ? names.indexOf(name) : -1;
}
