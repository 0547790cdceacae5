export type { App } from './app';
export { HttpError } from './httpError';

/** In a route's schema, it tells OpenAPI that the call takes a session token. */
export const security = [{ bearer: [] }];
