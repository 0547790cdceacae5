export * from './aircraftForm';
export * from './balance';
export * from './loadForm';
export * from './measures';
export * from './types';
