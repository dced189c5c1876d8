const {format} = require('node:util');

require('@shopify/flash-list/jestSetup');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native view tags, and the bottom sheet needs one for its scroll view.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: component => (component ? 1 : null),
}));

// A warning fails its test. A test that expects one replaces the method with jest.spyOn.
const warnings = [];
console.warn = console.error = (...values) => warnings.push(format(...values));

afterEach(() => {
  expect(warnings.splice(0)).toEqual([]);
});
