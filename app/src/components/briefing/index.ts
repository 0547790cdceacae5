export { BriefingBody } from './BriefingBody';
export { BriefingFooter } from './BriefingFooter';
export { TfrCard } from './notices/TfrCard';
export { useBriefingResult } from './useBriefingResult';
export { DataWarnings } from './verdict/DataWarnings';
export { ReasonList } from './verdict/ReasonList';
export { VerdictHero } from './verdict/VerdictHero';
