export { registerAccounts } from './routes';
export { otherAccount, requireAccount, type Caller } from './sessions';
