export { default } from '@preflight/core/data/airports.json';
