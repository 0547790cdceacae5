export { requirePro } from './entitlements';
export { registerBilling } from './routes';
