export * from './briefing';
export * from './accounts';
export * from './billing';
