/**
 * The preview's mail composer, share sheet and PDF renderer. URL parameters:
 *
 *   saveDialog        adds Android's separate "Save to Files"
 *   pdfFault=stall    the PDF renderer never finishes
 *   pdfFault=error    the PDF renderer rejects
 */
import type {Attachment} from '../../src/ports/delivery';
import type {Dependencies} from '../../src/ports/dependencies';
import type {PdfRenderer} from '../../src/ports/pdfRenderer';
import {readAttachments} from '../fakes/fakeDelivery';
import {createFakePdfRenderer} from '../fakes/fakePdfRenderer';
import type {MemoryFileSystem} from '../fakes/memoryFileSystem';
import {openDeliveredFile} from './delivery/deliveredFiles';
import {showMailPanel} from './delivery/mailPanel';

const FAULTY_RENDERERS: Record<string, PdfRenderer> = {
  stall: {renderPdf: () => new Promise(() => undefined)},
  error: {renderPdf: () => Promise.reject(new Error('pdfFault is "error"'))},
};

export function createPreviewDelivery(
  fileSystem: MemoryFileSystem,
): Pick<
  Dependencies,
  'mailComposer' | 'fileSharer' | 'fileSaver' | 'pdfRenderer'
> {
  const parameters = new URLSearchParams(location.search);

  async function openAttachments(attachments: readonly Attachment[]) {
    for (const file of await readAttachments(fileSystem, attachments)) {
      await openDeliveredFile(file);
    }
  }

  return {
    mailComposer: {
      composeMail: async message =>
        showMailPanel(
          message,
          await readAttachments(fileSystem, message.attachments),
        ),
    },
    fileSharer: {
      shareFiles: files => openAttachments(files).then(() => 'shared'),
    },
    fileSaver: parameters.has('saveDialog')
      ? {saveFile: file => openAttachments([file]).then(() => 'saved')}
      : undefined,
    pdfRenderer:
      FAULTY_RENDERERS[parameters.get('pdfFault') ?? ''] ??
      createFakePdfRenderer(fileSystem),
  };
}
