import {TurboModuleRegistry} from 'react-native';

test('generateId builds a version 7 UUID from native random bytes when crypto is missing, as in Hermes', () => {
  delete globalThis.crypto;
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValueOnce({
    getRandomBase64: byteCount =>
      Buffer.alloc(byteCount, 0xff).toString('base64'),
  });
  globalThis.RN$Bridgeless = true;
  const {generateId} = require('../../src/adapters/generateId');

  expect(generateId()).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-77ff-bfff-ffffffffffff$/,
  );
});
