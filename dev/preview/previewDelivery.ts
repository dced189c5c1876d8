import type {Dependencies} from '../../src/ports/dependencies';
import {
  createFakeFileSharer,
  createFakeMailComposer,
} from '../fakes/fakeDelivery';
import {createFakePdfRenderer} from '../fakes/fakePdfRenderer';
import type {MemoryFileSystem} from '../fakes/memoryFileSystem';

export function createPreviewDelivery(
  fileSystem: MemoryFileSystem,
): Pick<
  Dependencies,
  'mailComposer' | 'fileSharer' | 'fileSaver' | 'pdfRenderer'
> {
  return {
    mailComposer: createFakeMailComposer(fileSystem),
    fileSharer: createFakeFileSharer(fileSystem),
    pdfRenderer: createFakePdfRenderer(fileSystem),
  };
}
