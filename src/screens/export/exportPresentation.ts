import type {TFunction} from 'i18next';
import type {ExportPresentation} from '../../domain/export/presentation';
import {createExportWording} from '../../i18n/exportWording';
import {LIGHT_COLORS} from '../../theme/colors';

/** A PDF is for white paper, so it has the light colors in either theme. */
export function createExportPresentation(t: TFunction): ExportPresentation {
  return {wording: createExportWording(t), colors: LIGHT_COLORS};
}
