export * from './chosenForm';
export * from './number';
export * from './text';
