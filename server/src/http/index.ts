export type { App } from './app';
export { HttpError } from './httpError';
