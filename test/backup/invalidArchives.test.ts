import {strToU8} from 'fflate';
import {createTestContext} from '../support/testDevice';
import {
  changeRecord,
  packMembers,
  previewZip,
  readFixture,
} from './support/backupArchive';
import {expectRefusal} from './support/expectRefusal';

describe('an archive is refused', () => {
  test.each([
    ['is cut in half', 'unreadable', readFixture().subarray(0, 1000)],
    ['lacks its last 30 bytes', 'unreadable', readFixture().subarray(0, -30)],
    ['is a CSV file', 'unreadable', strToU8('Date,Amount\n2027-03-01,5.00\n')],
    ['has no member', 'foreign', packMembers({})],
    ['has no manifest', 'foreign', packMembers({'photos/cat.json': {}})],
    [
      'has another app’s manifest',
      'foreign',
      packMembers({'manifest.json': {name: 'Extension', version: 2}}),
    ],
    ['has a null manifest', 'foreign', packMembers({'manifest.json': null})],
    [
      'has a newer version and layout',
      'newerVersion',
      packMembers({
        'manifest.json': {format: 'counterfoil-backup', version: 3},
      }),
    ],
  ])('when it %s', async (_title, problem, zipBytes) => {
    await expectRefusal(zipBytes, {problem});
  });

  test('without extraction when its headers claim over 500 MB', async () => {
    const context = await createTestContext();
    jest
      .spyOn(context.archiver, 'getUnpackedSize')
      .mockResolvedValue(500_000_001);
    const extractZip = jest.spyOn(context.archiver, 'extractZip');

    await expect(previewZip(context, readFixture())).rejects.toMatchObject({
      problem: 'tooLarge',
    });
    expect(extractZip).not.toHaveBeenCalled();
  });

  test('when its extracted members exceed 500 MB', async () => {
    const context = await createTestContext();
    jest.spyOn(context.fileSystem, 'listDirectory').mockResolvedValue([
      {name: 'manifest.json', sizeBytes: 1},
      {name: 'entries-1-1-1.json', sizeBytes: 500_000_000},
    ]);

    await expect(previewZip(context, readFixture())).rejects.toMatchObject({
      problem: 'tooLarge',
    });
  });
});

describe('a member is refused', () => {
  test.each([
    ['is truncated JSON', 'malformedJson', strToU8('[{"id":')],
    ['is not UTF-8', 'malformedJson', new Uint8Array([0x22, 0xff, 0x22])],
    ['is not an array', 'malformedJson', {}],
    ['holds null as an entry', 'malformedJson', [null]],
    ['exceeds 16 MB', 'oversizedMember', new Uint8Array(16_000_001)],
  ])('when it %s', async (_title, code, content) => {
    await expectRefusal(
      changeRecord('members', {'entries-2-1-1.json': content}),
      {defect: {code}},
    );
  });

  test('when an entry has a field that would be lost', async () => {
    await expectRefusal(changeRecord('payment', {tags: ['tax']}), {
      defect: {code: 'malformedJson'},
    });
  });
});
