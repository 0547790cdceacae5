import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './en/account.json';
import actions from './en/actions.json';
import aircraft from './en/aircraft.json';
import airports from './en/airports.json';
import alerts from './en/alerts.json';
import area from './en/area.json';
import billing from './en/billing.json';
import briefing from './en/briefing.json';
import checklists from './en/checklists.json';
import common from './en/common.json';
import endorsements from './en/endorsements.json';
import history from './en/history.json';
import kneeboard from './en/kneeboard.json';
import logbook from './en/logbook.json';
import planning from './en/planning.json';
import settings from './en/settings.json';
import setup from './en/setup.json';
import notices from './en/notices.json';
import timeline from './en/timeline.json';

const en = {
  account,
  actions,
  aircraft,
  airports,
  alerts,
  area,
  billing,
  briefing,
  checklists,
  common,
  endorsements,
  history,
  kneeboard,
  logbook,
  planning,
  settings,
  setup,
  notices,
  timeline,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // Strings end up in React text, never in markup.
  interpolation: { escapeValue: false },
});

export const i18n = i18next;
