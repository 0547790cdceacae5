export { default } from '@preflight/core/data/endorsements.json';
