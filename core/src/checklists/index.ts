export * from './checklist';
export * from './form';
