import {Mutex} from 'async-mutex';
import {generatePDF, type PDFResult} from 'react-native-html-to-pdf';
import type {PdfRenderer, PdfRequest} from '../ports/pdfRenderer';
import {
  getFileSize,
  getTemporaryDirectory,
  moveFile,
  nativeFileSystem,
  runFileWrite,
} from './nativeFileSystem';

/**
 * Allows 30 ms for each of 20,000 rows. It exceeds the 600,000 ms of the
 * Android patch, so that the native converter resets itself first.
 */
const TIMEOUT_MS = 605_000;

/** Android appends random digits to this name. */
const TEMPORARY_FILE_PREFIX = 'pdf-conversion';

/** The native module holds the state of only one conversion. */
const conversionMutex = new Mutex();

function convertHtml({html, paperSize}: PdfRequest): Promise<PDFResult> {
  const conversion = generatePDF({
    html,
    fileName: TEMPORARY_FILE_PREFIX,
    width: paperSize.widthPoints,
    height: paperSize.heightPoints,
    // iOS defaults to 10 points of padding on a beige page.
    padding: 0,
    bgColor: '#FFFFFF',
  });
  // On iOS, `conversion` never settles when the page fails to load.
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`generatePDF timed out after ${TIMEOUT_MS} ms`)),
      TIMEOUT_MS,
    );
    conversion.finally(() => clearTimeout(timeoutId)).then(resolve, reject);
  });
}

async function writePdf(request: PdfRequest): Promise<void> {
  const {filePath} = await convertHtml(request);
  // iOS resolves after a failed write too. getFileSize rejects for a missing file.
  if ((await getFileSize(filePath)) === 0) {
    throw new Error(`generatePDF wrote an empty file at ${filePath}`);
  }
  await moveFile(filePath, request.outputPath);
}

/** A failed conversion does not report the path of its partial file. */
async function deleteTemporaryFiles(): Promise<void> {
  const items = await nativeFileSystem.listDirectory(getTemporaryDirectory());
  for (const item of items) {
    if (item.name.startsWith(TEMPORARY_FILE_PREFIX)) {
      await nativeFileSystem.deletePath(item.path);
    }
  }
}

export const nativePdfRenderer: PdfRenderer = {
  renderPdf: request =>
    conversionMutex.runExclusive(() =>
      runFileWrite(() => writePdf(request)).finally(deleteTemporaryFiles),
    ),
};
