import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type RouteParameters = {
  Files: undefined;
  FileView: {fileId: string};
  /** From a file view, the open file and its active ledger. */
  Import: {fileId: string; ledgerId: string} | undefined;
  Reconcile: {ledgerId: string};
  Reports: {ledgerId: string};
  Restore: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> =
  NativeStackScreenProps<RouteParameters, Name>;
