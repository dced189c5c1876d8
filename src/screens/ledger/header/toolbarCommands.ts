import type {IconName} from '../../../components/Icon';

export const TOOLBAR_ICONS = {
  addEntry: 'plus',
  search: 'magnify',
  export: 'export-variant',
  reports: 'chart-box-outline',
  reconcile: 'bank-check',
  settings: 'tune-variant',
} satisfies Record<string, IconName>;

export type ToolbarCommand = keyof typeof TOOLBAR_ICONS;

export interface ToolbarProps {
  onCommand(command: ToolbarCommand): void;
}
