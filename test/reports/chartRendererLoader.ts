export function requireChartRenderer() {
  // React Native defines `self`, and zrender detects its environment by it.
  globalThis.self = globalThis;
  return require('../../src/screens/reports/charts/renderChartSvg');
}

/** Loads the real renderer without `import()`, which Jest's CommonJS runtime rejects. */
export const loadChartRenderer = jest.fn(async () => requireChartRenderer());
