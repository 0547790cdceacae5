export { createPostgresDatabase, hasPostgres } from './postgres';
export { startStack, type Stack } from './stack';
