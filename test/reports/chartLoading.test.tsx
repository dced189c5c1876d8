import {pressButton, renderLedger} from '../support/renderApp';
import {buildEntry} from '../support/testDevice';

// A static import of ECharts would run this factory before `mockLoadedModules` exists, and fail the suite.
const mockLoadedModules = [];
jest.mock('echarts/lib/core/echarts.js', () => {
  mockLoadedModules.push('echarts');
  return jest.requireActual('echarts/lib/core/echarts.js');
});

jest.mock('../../src/screens/reports/charts/loadChartRenderer', () =>
  require('./chartRendererLoader'),
);

test('ECharts is evaluated when Reports opens, not at launch', async () => {
  await renderLedger([{entries: [buildEntry()]}]);
  expect(mockLoadedModules).toEqual([]);

  await pressButton('Reports');

  expect(mockLoadedModules).toEqual(['echarts']);
});
