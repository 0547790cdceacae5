export { calendarDateOf, formatDate, type CalendarDate } from './calendar';
export { landingsOf, logTotals, MAX_LOG_ENTRIES, newestFirst } from './entry';
export type { Flight, LogEntry } from './entry';
export * from './exportCsv';
export * from './form';
export * from './importCsv';
export * from './merge';
export type { DateOrder, DateOrderQuestion } from './typedDate';
export { meaningsOf, readDate } from './typedDate';
