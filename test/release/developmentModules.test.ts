import {findDevelopmentModules} from '../../dev/release/developmentModules';

function findInProject(modulePath) {
  return findDevelopmentModules(
    [`/home/dev/app/${modulePath}`],
    '/home/dev/app',
  );
}

test.each([
  'dev/fakes/mail.ts',
  'test/builders.ts',
  'node_modules/sql.js/dist/sql-wasm.js',
  'node_modules/library/node_modules/react-native-web/dist/index.js',
])('findDevelopmentModules reports %s', modulePath => {
  expect(findInProject(modulePath)).toEqual([modulePath]);
});

test.each([
  'index.js',
  'src/adapters/deviceLocale.ts',
  'node_modules/library/dev/index.js',
])('findDevelopmentModules accepts %s', modulePath => {
  expect(findInProject(modulePath)).toEqual([]);
});
