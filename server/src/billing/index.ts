export { requirePro } from './guard';
export { registerBilling } from './routes';
