/** A modal panel outside the app, in place of a screen that the phone's system would show. */
import {BackHandler} from 'react-native';
import './panel.css';

export function createElement<TagName extends keyof HTMLElementTagNameMap>(
  tagName: TagName,
  properties: Partial<HTMLElementTagNameMap[TagName]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[TagName] {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

interface PanelContent {
  title: string;
  subtitle: string;
  className: string;
  content: HTMLElement;
  /** A submit button closes the panel with its `value`. */
  buttons: HTMLButtonElement[];
}

/** Resolves to the value of the button that closed the panel, or to '' after Escape. */
export function showPanel({
  title,
  subtitle,
  className,
  content,
  buttons,
}: PanelContent): Promise<string> {
  const dialog = createElement(
    'dialog',
    {className: `device-panel ${className}`, ariaLabel: title},
    createElement(
      'hgroup',
      {},
      createElement('h2', {}, title),
      createElement('p', {}, subtitle),
    ),
    createElement('div', {className: 'content', tabIndex: 0}, content),
    createElement('form', {method: 'dialog'}, ...buttons),
  );
  // Escape is the preview's back button, on release. Closing on the press would leave the release to the app's sheet.
  dialog.onkeydown = event => {
    if (event.key === 'Escape') {
      event.preventDefault();
    }
  };
  const backSubscription = BackHandler.addEventListener(
    'hardwareBackPress',
    () => {
      dialog.close();
      return true;
    },
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve => {
    dialog.onclose = () => {
      backSubscription.remove();
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}
