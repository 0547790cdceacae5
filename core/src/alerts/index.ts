export { EMPTY_LEDGER, ledgerSchema, noteSent, review, type Alert, type Ledger } from './ledger';
export { CHECK_EVERY, isCheckDue, isUpcoming } from './timing';
export { homeCheck, homeWatch, routeChecks, routeWatch, type StationCheck } from './watches';
export { widgetReportOf } from './widget';
