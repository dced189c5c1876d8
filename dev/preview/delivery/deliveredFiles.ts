import type {DeliveredFile} from '../../fakes/fakeDelivery';
import {createElement, showPanel} from './panel';

export function isPdf({mimeType}: DeliveredFile): boolean {
  return mimeType === 'application/pdf';
}

function downloadFile({name, mimeType, bytes}: DeliveredFile): void {
  const href = URL.createObjectURL(new Blob([bytes.slice()], {type: mimeType}));
  createElement('a', {href, download: name}).click();
  URL.revokeObjectURL(href);
}

/** Shows the pages as separate sheets, scaled to the width of `frame`. Printing is not affected. */
function fitPagesToFrame(frame: HTMLIFrameElement): void {
  const pageWidth = frame.contentDocument?.querySelector('.page')?.clientWidth;
  if (pageWidth) {
    const zoom = Math.min(1, (frame.clientWidth - 32) / pageWidth);
    const rules = `@media screen { .page { zoom: ${zoom}; margin: 20px auto; box-shadow: 0 1px 6px #0004; content-visibility: auto; } }`;
    frame.contentDocument?.head.append(createElement('style', {}, rules));
  }
}

async function showPrintablePages({name, bytes}: DeliveredFile): Promise<void> {
  const frame = createElement('iframe', {
    title: 'Pages',
    srcdoc: new TextDecoder().decode(bytes),
  });
  frame.onload = () => fitPagesToFrame(frame);
  await showPanel({
    title: name,
    subtitle: 'The phone converts these pages to the PDF.',
    className: 'pages-panel',
    content: frame,
    buttons: [
      createElement(
        'button',
        {type: 'button', onclick: () => frame.contentWindow?.print()},
        'Print or save',
      ),
      createElement('button', {}, 'Done'),
    ],
  });
}

/** Downloads `file`, except that a PDF is shown, because the fake renderer leaves it as markup. */
export async function openDeliveredFile(file: DeliveredFile): Promise<void> {
  if (isPdf(file)) {
    await showPrintablePages(file);
  } else {
    downloadFile(file);
  }
}
