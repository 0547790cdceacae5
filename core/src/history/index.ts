export { airportsOf, judgedAt, readSaved, summarize, verdictOf } from './briefing';
