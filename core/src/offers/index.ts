export * from './benefit';
export * from './code';
export * from './entitlement';
export * from './products';
export * from './refusal';
