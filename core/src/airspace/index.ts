export { activatedNames, namesOfArea } from './activations';
export * from './areas';
export * from './describe';
export { readHours, type Activity } from './hours';
