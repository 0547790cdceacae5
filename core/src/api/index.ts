export * from './briefing';
export * from './accounts';
export * from './billing';
export * from './tfr';
export * from './route';
export * from './history';
export * from './content';
export * from './narration';
