import type {Settings} from '../domain/model';
import type {SettingsRecord} from '../ports/ledgerRepository';
import type {SqlDriver} from '../ports/sqlDriver';

export function createSettingsRecord(driver: SqlDriver): SettingsRecord {
  return {
    async findSettings() {
      const [settings] = await driver.execute<Settings>(
        `SELECT default_currency AS defaultCurrency, date_format AS dateFormat,
          theme, sort_files_by AS sortFilesBy, export_format AS exportFormat
        FROM settings`,
      );
      return settings;
    },

    async saveSettings(settings) {
      await driver.execute(
        `REPLACE INTO settings
          (id, default_currency, date_format, theme, sort_files_by, export_format)
        VALUES (1, ?, ?, ?, ?, ?)`,
        [
          settings.defaultCurrency,
          settings.dateFormat,
          settings.theme,
          settings.sortFilesBy,
          settings.exportFormat,
        ],
      );
    },
  };
}
