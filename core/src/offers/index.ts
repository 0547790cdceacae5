export * from './benefit';
export * from './code';
export * from './entitlement';
export * from './grants';
export { SHORTEST_CODE } from './pastedMessage';
export * from './products';
export * from './refusal';
