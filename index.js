import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {version as appVersion} from './package.json';
import {getDeviceLocale} from './src/adapters/deviceLocale';
import {generateId} from './src/adapters/generateId';
import {nativeArchiver} from './src/adapters/nativeArchiver';
import {createNativeDatabase} from './src/adapters/nativeDatabase';
import {nativeDocumentPicker} from './src/adapters/nativeDocumentPicker';
import {createNativeFileSaver} from './src/adapters/nativeFileSaver';
import {nativeFileSharer} from './src/adapters/nativeFileSharer';
import {nativeFileSystem} from './src/adapters/nativeFileSystem';
import {nativeMailComposer} from './src/adapters/nativeMailComposer';
import {nativePdfRenderer} from './src/adapters/nativePdfRenderer';
import {openSqliteStorage} from './src/database/openSqliteStorage';

/** @type {import('./src/ports/dependencies').Dependencies} */
const dependencies = {
  database: createNativeDatabase(openSqliteStorage),
  fileSystem: nativeFileSystem,
  mailComposer: nativeMailComposer,
  fileSharer: nativeFileSharer,
  fileSaver: createNativeFileSaver(),
  pdfRenderer: nativePdfRenderer,
  documentPicker: nativeDocumentPicker,
  archiver: nativeArchiver,
  locale: getDeviceLocale(),
  appVersion,
  getCurrentTime: () => new Date(),
  generateId,
};

function NativeApp() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
