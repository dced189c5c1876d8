import {render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./adapters/support/fakeNativeFs'),
);
jest.mock('react-native-nitro-sqlite', () =>
  require('./adapters/support/fakeNitroSqlite'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-share', () => ({}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../index');

test('the component that index.js registers opens a new database and shows the empty file list', async () => {
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();

  render(<RootComponent />);

  expect(await screen.findByText('No ledger files yet')).toBeOnTheScreen();
});
