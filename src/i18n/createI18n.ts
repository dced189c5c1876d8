import {createInstance, type i18n} from 'i18next';
import type {NumberSeparators} from '../domain/locale';
import {formatInteger} from '../domain/money';
import {backup} from './en/backup';
import {common} from './en/common';
import {currencyNames} from './en/currencyNames';
import {entry} from './en/entry';
import {errors} from './en/errors';
import {exporting} from './en/exporting';
import {files} from './en/files';
import {importing} from './en/importing';
import {ledger} from './en/ledger';
import {ledgerSettings} from './en/ledgerSettings';
import {reconcile} from './en/reconcile';
import {recovery} from './en/recovery';
import {reports} from './en/reports';
import {settings} from './en/settings';

const english = {
  translation: {
    backup,
    common,
    currencyNames,
    entry,
    errors,
    exporting,
    files,
    importing,
    ledger,
    ledgerSettings,
    reconcile,
    recovery,
    reports,
    settings,
  },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof english;
  }
}

/**
 * `{{count, integer}}` groups digits with the device's separator, and
 * `{{date, nonBreaking}}` prevents a line break at the value's spaces.
 */
export function createI18n(separators: NumberSeparators): i18n {
  const instance = createInstance();
  instance.init({
    lng: 'en',
    resources: {en: english},
    initAsync: false,
    // Translations are plain text; the PDF markup escapes what it embeds.
    interpolation: {escapeValue: false},
  });
  instance.services.formatter?.add('integer', (value: number) =>
    formatInteger(value, separators),
  );
  instance.services.formatter?.add('nonBreaking', (value: string) =>
    value.replaceAll(' ', '\u00a0'),
  );
  return instance;
}
