import {createSeededContext} from '../../support/testDevice';
import {previewZip, restoreZip} from './backupArchive';
import {buildEntries, readAllRecords} from './storedRecords';

/** The preview and the restore must both reject with `expectedError`, and leave no change behind. */
export async function expectRefusal(zipBytes, expectedError) {
  const {context} = await createSeededContext([{entries: buildEntries(1)}]);
  const expectedRecords = await readAllRecords(context);

  await expect(previewZip(context, zipBytes)).rejects.toMatchObject(
    expectedError,
  );
  await expect(restoreZip(context, zipBytes)).rejects.toMatchObject(
    expectedError,
  );

  expect(await readAllRecords(context)).toEqual(expectedRecords);
  expect(context.fileSystem.listCachedFiles()).toEqual([]);
}
