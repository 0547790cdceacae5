export type { App } from './app';
export { Refusal } from './refusal';
