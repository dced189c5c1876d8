import Mailer from 'react-native-mail';
import {nativeMailComposer} from '../../src/adapters/nativeMailComposer';
import {buildAttachment} from './support/attachments';
import {setPlatform} from './support/platforms';

jest.mock('react-native-mail', () => ({mail: jest.fn()}));

const message = {
  subject: 'Studio – Checking ledger',
  body: 'A & B <Ltd>',
  attachments: [buildAttachment('100% paid.csv')],
};

afterEach(() => {
  Mailer.mail.mockReset();
  jest.useRealTimers();
});

test('composeMail passes a plain-text body and plain attachment paths', () => {
  nativeMailComposer.composeMail(message);

  expect(Mailer.mail.mock.lastCall[0]).toEqual({
    subject: 'Studio – Checking ledger',
    body: 'A & B <Ltd>',
    isHTML: false,
    attachments: [
      {
        path: '/cache/exports/100% paid.csv',
        name: '100% paid.csv',
        mimeType: 'text/csv',
      },
    ],
  });
});

test.each([
  ['ios', [null, 'sent'], 'sent'],
  ['ios', [null, 'saved'], 'saved'],
  ['ios', [null, 'cancelled'], 'cancelled'],
  ['ios', ['not_available'], 'unavailable'],
  ['ios', ['failed'], 'failed'],
  ['ios', ['error'], 'failed'],
  ['ios', ["attachment file with path '/a.csv' does not exist"], 'failed'],
  ['android', [null, 'opened'], 'opened'],
  ['android', ['not_available'], 'unavailable'],
  ['android', ['not_found'], 'failed'],
  ['android', ['error'], 'failed'],
])(
  'on %s the callback arguments %j mean %s',
  async (platform, callbackArguments, expectedOutcome) => {
    setPlatform(platform);
    Mailer.mail.mockImplementation((options, callback) =>
      callback(...callbackArguments),
    );

    expect(await nativeMailComposer.composeMail(message)).toBe(expectedOutcome);
  },
);

test('composeMail resolves to failed when the native call throws', async () => {
  Mailer.mail.mockImplementation(() => {
    throw new Error('Exception in HostFunction');
  });

  expect(await nativeMailComposer.composeMail(message)).toBe('failed');
});

test('composeMail waits for a composer that stays open for a day', async () => {
  jest.useFakeTimers();
  Mailer.mail.mockImplementation((options, callback) =>
    setTimeout(() => callback(null, 'sent'), 86_400_000),
  );

  const outcome = nativeMailComposer.composeMail(message);
  await jest.runAllTimersAsync();

  expect(await outcome).toBe('sent');
});
