/** Mocks the used part of @react-native-documents/picker. */
export const keepLocalCopy = jest.fn();
export const pick = jest.fn();
export const saveDocuments = jest.fn();
export const errorCodes = {OPERATION_CANCELED: 'OPERATION_CANCELED'};

export function isErrorWithCode(error) {
  return 'code' in error;
}

afterEach(() =>
  [keepLocalCopy, pick, saveDocuments].forEach(mock => mock.mockReset()),
);
