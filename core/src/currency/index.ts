export * from './currency';
export { FULL_STOP_DAYS } from './rules';
