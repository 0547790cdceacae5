export * from './briefing';
export * from './accounts';
export * from './billing';
export * from './tfr';
export * from './planning';
export * from './history';
export * from './content';
export * from './narration';
