export {
  airportsOf,
  anyBriefingSchema,
  judgedAt,
  readSaved,
  summarize,
  verdictOf,
} from './briefing';
