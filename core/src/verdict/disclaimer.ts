export const DISCLAIMER =
  'Preflight supports your decision. It does not replace an official briefing. ' +
  'As pilot in command, you are responsible for checking all available information before flight.';
