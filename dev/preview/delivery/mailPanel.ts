import type {MailMessage, MailOutcome} from '../../../src/ports/delivery';
import type {DeliveredFile} from '../../fakes/fakeDelivery';
import {isPdf, openDeliveredFile} from './deliveredFiles';
import {createElement, showPanel} from './panel';

const OUTCOME_BUTTONS: {value: MailOutcome; label: string}[] = [
  {value: 'sent', label: 'Send'},
  {value: 'saved', label: 'Save draft'},
  {value: 'cancelled', label: 'Discard'},
  {value: 'opened', label: 'Opened (Android)'},
  {value: 'unavailable', label: 'No mail account'},
  {value: 'failed', label: 'Fail to send'},
];

function createAttachmentButton(file: DeliveredFile): HTMLElement {
  return createElement(
    'button',
    {className: 'attachment', onclick: () => openDeliveredFile(file)},
    createElement('span', {}, file.name),
    createElement('b', {}, isPdf(file) ? 'View' : 'Download'),
  );
}

/** Shows the message as a composer would, and resolves to the outcome that the person picks. */
export async function showMailPanel(
  {subject, body}: MailMessage,
  files: readonly DeliveredFile[],
): Promise<MailOutcome> {
  const pickedValue = await showPanel({
    title: 'New message',
    subtitle: 'The preview sends nothing. Pick what the mail app reports.',
    className: 'mail-panel',
    content: createElement(
      'dl',
      {},
      createElement('dt', {}, 'Subject'),
      createElement('dd', {}, subject),
      createElement('dt', {}, 'Message'),
      createElement('dd', {}, body),
      createElement('dt', {}, 'Attachments'),
      createElement('dd', {}, ...files.map(createAttachmentButton)),
    ),
    buttons: OUTCOME_BUTTONS.map(({value, label}) =>
      createElement('button', {value}, label),
    ),
  });
  return (
    OUTCOME_BUTTONS.find(({value}) => value === pickedValue)?.value ??
    'cancelled'
  );
}
