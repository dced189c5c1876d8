import {getCurrency} from '../../domain/currencies';
import {CSV_PREAMBLE, serializeCsvRow} from '../../domain/export/csvFormat';
import {countEntries} from '../../domain/export/statement';
import {type ServiceContext} from '../serviceContext';
import {createProgressCounter} from '../tasks';
import {
  createAttachment,
  forEachRowChunk,
  getDocument,
  type ExportRequest,
  type WriteOptions,
  type WrittenExport,
} from './exportFiles';

/** Writes one CSV for each ledger. Appends each chunk as it is read, so that memory use does not grow with the ledger. */
export function writeCsvFiles(
  context: ServiceContext,
  request: ExportRequest,
  outputDirectory: string,
  options: WriteOptions,
): Promise<WrittenExport> {
  const {storage, fileSystem} = context;
  return storage.runRead(async session => {
    const {summary, exportDocument} = await getDocument(
      context,
      session,
      request,
    );
    const reportRows = createProgressCounter(
      options,
      countEntries(summary.statements),
    );
    const attachments = [];
    for (const statement of summary.statements) {
      const attachment = createAttachment(
        summary,
        statement.ledger,
        'csv',
        outputDirectory,
      );
      const currency = getCurrency(statement.ledger.currency);
      await fileSystem.writeText(attachment.path, CSV_PREAMBLE);
      await forEachRowChunk(session.repository, statement, async rows => {
        const records = rows.map(row => serializeCsvRow(row, currency));
        await fileSystem.appendText(attachment.path, records.join(''));
        await reportRows(rows.length);
      });
      attachments.push(attachment);
    }
    return {exportDocument, attachments};
  });
}
