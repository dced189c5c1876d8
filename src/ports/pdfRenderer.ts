import type {PaperSize} from '../domain/paper';

export interface PdfRequest {
  /** A complete document that draws its own margins. */
  html: string;
  paperSize: PaperSize;
  /** Its directory must exist. */
  outputPath: string;
}

export interface PdfRenderer {
  /** Resolves only after a non-empty file exists at `outputPath`. */
  renderPdf(request: PdfRequest): Promise<void>;
}
