export { activatedNames, namesOfArea } from './activations';
export * from './areas';
export * from './describe';
export { ACTIVITIES, readHours, type Activity } from './hours';
