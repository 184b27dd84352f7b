import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './strings/account';
import { billing } from './strings/billing';
import { boosters } from './strings/boosters';
import { common } from './strings/common';
import { onboarding } from './strings/onboarding';
import { plan } from './strings/plan';
import { player } from './strings/player';
import { progress } from './strings/progress';
import { reminders } from './strings/reminders';
import { report } from './strings/report';
import { settings } from './strings/settings';
import { today } from './strings/today';

const translation = {
  account,
  billing,
  boosters,
  common,
  onboarding,
  plan,
  player,
  progress,
  reminders,
  report,
  settings,
  today,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // Text components show text, never markup.
  interpolation: { escapeValue: false },
});

/** For code outside components, which use `useTranslation`. */
export const { t } = i18n;
