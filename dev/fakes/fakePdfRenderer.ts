import type {FileSystem} from '../../src/ports/fileSystem';
import type {PdfRenderer} from '../../src/ports/pdfRenderer';

/** Writes the markup itself where the PDF would be. */
export function createFakePdfRenderer(fileSystem: FileSystem): PdfRenderer {
  return {
    renderPdf: ({html, outputPath}) => fileSystem.writeText(outputPath, html),
  };
}
