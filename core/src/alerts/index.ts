export { glanceOf } from './glance';
export { EMPTY_LEDGER, ledgerSchema, noteSent, review, type Alert, type Ledger } from './ledger';
export { CHECK_EVERY, isCheckDue, isUpcoming } from './timing';
export { homeFinding, homeWatch, routeFindings, routeWatch, type Finding } from './watches';
