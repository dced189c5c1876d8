import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {FileOutline} from '../services/files';

export type RouteParameters = {
  Files: undefined;
  /** `initialOutline` shows the title and tabs, and starts the ledger's read, before the file has been read again. */
  FileView: {fileId: string; initialOutline?: FileOutline};
  /** From a file view, the open file and its active ledger. */
  Import: {fileId: string; ledgerId: string} | undefined;
  Reconcile: {ledgerId: string};
  Reports: {ledgerId: string};
  Restore: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> =
  NativeStackScreenProps<RouteParameters, Name>;
