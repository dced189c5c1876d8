import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {
  CachesDirectoryPath,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';
import {nativePdfRenderer} from '../../src/adapters/nativePdfRenderer';
import {PAPER_SIZES} from '../../src/domain/paper';
import {StorageFullError} from '../../src/ports/storageErrors';
import {failWithFullDisk} from './support/fakeNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/fakeNativeFs'),
);
jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));

const ANDROID_NAME_SUFFIX = '8273645';

/** Writes `html` unchanged where the library would write the PDF. */
async function writeNativeOutput({html, fileName}, nameSuffix = '') {
  const filePath = `${TemporaryDirectoryPath}${fileName}${nameSuffix}.pdf`;
  writeFileSync(filePath, html);
  return {filePath, numberOfPages: '1', base64: ''};
}

async function failAfterPartialWrite(options) {
  await writeNativeOutput(options, ANDROID_NAME_SUFFIX);
  throw new Error('PDF conversion timed out');
}

/** Resolves to the content of the output file. */
async function renderPdf(html, outputName = '100% paid.pdf') {
  const outputPath = `${CachesDirectoryPath}/${outputName}`;
  await nativePdfRenderer.renderPdf({
    html,
    paperSize: PAPER_SIZES.a4,
    outputPath,
  });
  return readFileSync(outputPath, 'utf8');
}

beforeEach(() => {
  generatePDF.mockImplementation(writeNativeOutput);
});

afterEach(() => {
  jest.useRealTimers();
});

test('renderPdf requests white paper of the given size, without padding or a directory', async () => {
  await renderPdf('ledger');

  expect(generatePDF).toHaveBeenLastCalledWith({
    html: 'ledger',
    fileName: 'pdf-conversion',
    width: 595,
    height: 841,
    padding: 0,
    bgColor: '#FFFFFF',
  });
});

test.each([
  ['ios', ''],
  ['android', ANDROID_NAME_SUFFIX],
])(
  'on %s the native output is moved to outputPath',
  async (platform, nameSuffix) => {
    generatePDF.mockImplementation(options =>
      writeNativeOutput(options, nameSuffix),
    );

    expect(await renderPdf('ledger')).toBe('ledger');
  },
);

test('overlapping requests each get their own document', async () => {
  expect(
    await Promise.all([
      renderPdf('first', 'a.pdf'),
      renderPdf('second', 'b.pdf'),
    ]),
  ).toEqual(['first', 'second']);
});

test('an empty output file rejects', async () => {
  await expect(renderPdf('')).rejects.toThrow('wrote an empty file');
});

test('a full disk rejects with StorageFullError', async () => {
  failWithFullDisk(generatePDF);

  await expect(renderPdf('ledger')).rejects.toThrow(StorageFullError);
});

test('on ios a result whose file was not written rejects', async () => {
  generatePDF.mockResolvedValue({
    filePath: `${TemporaryDirectoryPath}pdf-conversion.pdf`,
  });

  await expect(renderPdf('ledger')).rejects.toMatchObject({
    code: 'ENOENT',
    syscall: 'stat',
  });
});

test('on ios a conversion that never settles times out', async () => {
  jest.useFakeTimers();
  generatePDF.mockReturnValue(new Promise(() => {}));

  const rejection = renderPdf('ledger').catch(error => error);
  await jest.advanceTimersByTimeAsync(605_000);

  expect((await rejection).message).toBe(
    'generatePDF timed out after 605000 ms',
  );
});

describe('when a conversion fails on android', () => {
  beforeEach(() => {
    generatePDF.mockImplementationOnce(failAfterPartialWrite);
  });

  test('renderPdf rejects with the native error', async () => {
    await expect(renderPdf('ledger')).rejects.toThrow(
      'PDF conversion timed out',
    );
  });

  test('only the partial file is deleted', async () => {
    writeFileSync(`${TemporaryDirectoryPath}other.pdf`, 'other');

    await Promise.allSettled([renderPdf('ledger')]);

    expect(readdirSync(TemporaryDirectoryPath)).toEqual(['other.pdf']);
  });

  test('the next conversion succeeds', async () => {
    await Promise.allSettled([renderPdf('first')]);

    expect(await renderPdf('second')).toBe('second');
  });
});
