import Mailer from 'react-native-mail';
import type {MailComposer, MailMessage, MailOutcome} from '../ports/delivery';

/** Keyed by the callback's error or event. Every other value is a failure. */
const MAIL_OUTCOMES = new Map<string | undefined, MailOutcome>([
  ['sent', 'sent'],
  ['saved', 'saved'],
  ['cancelled', 'cancelled'],
  // Android reports this event only with the patch in patches/.
  ['opened', 'opened'],
  ['not_available', 'unavailable'],
]);

function openComposer(message: MailMessage): Promise<string | undefined> {
  return new Promise(resolve => {
    Mailer.mail(
      {...message, isHTML: false, attachments: [...message.attachments]},
      (error, event) => resolve(error ?? event),
    );
  });
}

export const nativeMailComposer: MailComposer = {
  async composeMail(message) {
    try {
      return MAIL_OUTCOMES.get(await openComposer(message)) ?? 'failed';
    } catch {
      return 'failed';
    }
  },
};
