export { addTo, calendarDateOf, formatDate, type CalendarDate } from './calendar';
export { formatHours, landingsOf, logTotals, MAX_LOG_ENTRIES, newestFirst } from './entry';
export { logEntrySchema, type Flight, type LogEntry } from './entry';
export { headingOf } from './columns';
export { exportLogbook } from './exportCsv';
export { flightFields, flightForm } from './form';
export * from './importCsv';
export * from './merge';
export { possibleDates, readDate, type DateOrder } from './parseDate';
