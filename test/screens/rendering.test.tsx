import * as bottomBarModule from '../../src/components/layout/BottomBar';
import * as tabModule from '../../src/components/Tab';
import * as fileCardModule from '../../src/screens/files/FileCard';
import * as swipeRowModule from '../../src/screens/ledger/grid/SwipeRow';
import {pressByRole, renderLedger} from '../support/renderApp';
import {buildEntry} from '../support/testDevice';
import {PHONE_PORTRAIT, TABLET_LANDSCAPE} from '../support/windowSize';

const LEDGER = {
  entries: ['Rent', 'Paint', 'Stamps'].map(description =>
    buildEntry({description}),
  ),
};

afterEach(() => jest.restoreAllMocks());

test.each([
  ['card', PHONE_PORTRAIT],
  ['table row', TABLET_LANDSCAPE],
])('a toggle renders only its own %s again', async (_rowKind, windowSize) => {
  const renderRow = jest.spyOn(swipeRowModule, 'SwipeRow');
  await renderLedger([LEDGER], {windowSize});
  renderRow.mockClear();

  await pressByRole('checkbox', 'Cleared, Paint');

  expect(
    renderRow.mock.calls.map(([props]) => props.entry.description),
  ).toEqual(['Paint']);
});

test.each([
  ['Tab', tabModule],
  ['BottomBar', bottomBarModule],
  ['FileCard', fileCardModule],
])(
  'a toggle does not render %s again',
  async (componentName, componentModule) => {
    const renderComponent = jest.spyOn(componentModule, componentName);
    await renderLedger([LEDGER]);
    const renderCount = renderComponent.mock.calls.length;

    await pressByRole('checkbox', 'Cleared, Paint');

    expect(renderCount).toBeGreaterThan(0);
    expect(renderComponent).toHaveBeenCalledTimes(renderCount);
  },
);
