import Share from 'react-native-share';
import {nativeFileSharer} from '../../src/adapters/nativeFileSharer';
import {buildAttachment} from './support/attachments';
import {PLATFORMS, setPlatform} from './support/platforms';

jest.mock('react-native-share', () => ({open: jest.fn()}));

function shareFiles(...names) {
  return nativeFileSharer.shareFiles(names.map(buildAttachment), 'Studio');
}

beforeEach(() => {
  Share.open.mockResolvedValue({success: true, message: ''});
});

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  test('one file is shared as a percent-encoded url', async () => {
    await shareFiles('100% #1 ₹.csv');

    expect(Share.open).toHaveBeenLastCalledWith({
      url: 'file:///cache/exports/100%25%20%231%20%E2%82%B9.csv',
      type: 'text/csv',
      subject: 'Studio',
      failOnCancel: false,
    });
  });

  test('several files are shared in one call', async () => {
    await shareFiles('a.csv', 'b.csv');

    expect(Share.open.mock.lastCall[0].urls).toEqual([
      'file:///cache/exports/a.csv',
      'file:///cache/exports/b.csv',
    ]);
  });

  test('a native error rejects', async () => {
    Share.open.mockRejectedValue(new Error('activityError'));

    await expect(shareFiles('a.csv')).rejects.toThrow('activityError');
  });
});

test.each([
  ['ios', {success: true, message: 'com.apple.DocumentsApp'}, 'shared'],
  ['ios', {success: false, dismissedAction: true, message: ''}, 'cancelled'],
  ['android', {success: true}, 'opened'],
  [
    'android',
    {success: false, dismissedAction: true, message: 'CANCELED'},
    'opened',
  ],
])(
  'on %s the result %j means %s',
  async (platform, result, expectedOutcome) => {
    setPlatform(platform);
    Share.open.mockResolvedValue(result);

    expect(await shareFiles('a.csv')).toBe(expectedOutcome);
  },
);
