import type {Scene} from './scene';
import {ENTRY_SCENES} from './scenes/entryScenes';
import {EXPORT_SCENES} from './scenes/exportScenes';
import {FILES_SCENES} from './scenes/filesScenes';
import {IMPORT_SCENES} from './scenes/importScenes';
import {LEDGER_SCENES} from './scenes/ledgerScenes';
import {RECONCILE_SCENES} from './scenes/reconcileScenes';
import {REPORTS_SCENES} from './scenes/reportsScenes';
import {SETTINGS_SCENES} from './scenes/settingsScenes';

export const ALL_SCENES: Scene[] = [
  ...FILES_SCENES,
  ...LEDGER_SCENES,
  ...ENTRY_SCENES,
  ...EXPORT_SCENES,
  ...IMPORT_SCENES,
  ...RECONCILE_SCENES,
  ...REPORTS_SCENES,
  ...SETTINGS_SCENES,
];
