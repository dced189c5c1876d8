import type {IconName} from '../../components/Icon';
import type {ExportFormat} from '../../domain/model';

export const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  pdf: 'file-document-outline',
  csv: 'table',
};
