export { registerAccounts } from './routes';
export { requireAccount, type Caller } from './sessions';
