export { createPostgresDatabase, hasPostgres } from './postgres';
export { startStack, type Stack } from './stack';
export { sampleFields, startStandin } from './standin';
export { dayHour, dayTime, notamTime } from '../../src/standin/stamps';
export { stoppedClock } from './clock';
export { startCommand } from './command';
