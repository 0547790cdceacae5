export { judgedAt, readSaved, summarize, verdictOf } from './briefing';
