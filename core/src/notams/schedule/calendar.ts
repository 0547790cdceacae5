export const WEEKDAYS = 'SUNDAY MONDAY TUESDAY WEDNESDAY THURSDAY FRIDAY SATURDAY'.split(' ');
export const MONTHS =
  'JANUARY FEBRUARY MARCH APRIL MAY JUNE JULY AUGUST SEPTEMBER OCTOBER NOVEMBER DECEMBER'.split(
    ' '
  );

/** The place of "TUE", "TUES", "TUESDAY" or "TUESDAYS" among the names, or -1. */
export const indexOfName = (names: string[], word: string): number =>
  word.length < 3
    ? -1
    : names.findIndex((name) => name[0] === word[0] && `${name}S`.startsWith(word));
