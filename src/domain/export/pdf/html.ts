import type {Currency} from '../../currencies';
import type {NumberSeparators} from '../../locale';
import {formatMoney} from '../../money';

/** Markup with an upper estimate of its height in CSS pixels. */
export interface Block {
  html: string;
  height: number;
}

const MARKUP_CHARACTER = /[&<>"']/g;

export function escapeHtml(text: string): string {
  return text.replace(
    MARKUP_CHARACTER,
    character => `&#${character.charCodeAt(0)};`,
  );
}

/** A negative amount is red, and its minus sign marks it in black and white too. */
export function renderAmount(
  amountMinor: number,
  currency: Currency,
  separators: NumberSeparators,
): string {
  const html = escapeHtml(formatMoney(amountMinor, currency, separators));
  return amountMinor < 0 ? `<span class="negative">${html}</span>` : html;
}
