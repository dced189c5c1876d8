/** What the words in marker, status and label cells mean. */
import type {Sign} from './importModel';
import {compileTerms, normalizeWords, splitTerms} from './words';

function createWordSet(termList: string, symbols: string[] = []): Set<string> {
  return new Set([...splitTerms(termList), ...symbols]);
}

/** A cell without letters, such as "+" or "1", is its own key. */
function getWordKey(cell: string): string {
  return normalizeWords(cell) || cell;
}

const DEBIT_MARKERS = createWordSet(
  `d, dr, db, dbit, deb, debit, debet, débito, s, soll, af, out, withdrawal, payment, purchase, sale, check, cheque, fee, charge,
  atm, pos, debit card, expense, belastung, lastschrift, ausgang, ausgabe, cargo, debe, gasto, dare, addebito, uscita, saída, uttag,
  obciążenie, borç, расход, 出金, 支出, 출금`,
  ['-', '−'],
);
const CREDIT_MARKERS = createWordSet(
  `c, cr, crdt, credit, crédito, k, kredit, h, haben, bij, in, deposit, dep, refund, return, income, gutschrift, eingang, einnahme,
  abono, haber, ingreso, avere, accredito, entrata, entrada, insättning, uznanie, alacak, приход, 入金, 收入, 입금`,
  ['+'],
);

/** As in "ACH debit" and "Direct deposit". An earlier word, as in "Credit card payment", gives no sign. */
const FINAL_MARKER_WORD = / (debit|credit|withdrawal|deposit|purchase)$/;
/** A seller's file uses these with the opposite sign, and so does a card statement for "payment". */
const ACCOUNT_DEPENDENT_MARKERS = createWordSet(
  'payment, sale, charge, refund, return',
);

export function findMarkerSign(cell: string): Sign | undefined {
  const words = getWordKey(cell);
  const key = FINAL_MARKER_WORD.exec(words)?.[1] ?? words;
  if (DEBIT_MARKERS.has(key)) {
    return -1;
  }
  return CREDIT_MARKERS.has(key) ? 1 : undefined;
}

/** True for "Deposit", and false for "Rent deposit", which may be a description. */
export function isMarkerWord(cell: string): boolean {
  const key = getWordKey(cell);
  return DEBIT_MARKERS.has(key) || CREDIT_MARKERS.has(key);
}

export function isAccountDependent(marker: string): boolean {
  return ACCOUNT_DEPENDENT_MARKERS.has(getWordKey(marker));
}

/** True when a marker such as "Payment" may mean money in, because no marker such as "Deposit" does. */
export function areMarkersAmbiguous(markers: readonly string[]): boolean {
  return (
    !isUnknownMarkerPair(markers) &&
    markers.some(
      cell => findMarkerSign(cell) === -1 && isAccountDependent(cell),
    ) &&
    !markers.some(
      cell => findMarkerSign(cell) === 1 && !isAccountDependent(cell),
    )
  );
}

/** True for two distinct markers whose meaning the user or a balance column must settle. */
export function isUnknownMarkerPair(markers: readonly string[]): boolean {
  return markers.length === 2 && !markers.every(findMarkerSign);
}

const STATUS_WORDS = {
  cleared: createWordSet(
    `true, t, yes, y, x, c, r, ok, cleared, reconciled, wahr, ja, j, vrai, oui, verdadero, sí, vero, verdadeiro, sim, waar, sant, sann,
    sand, tosi, kyllä, prawda, tak, pravda, ano, igaz, igen, doğru, evet, adevărat, da, истина, да, αληθές, ναι, はい, 是, 真, 예, 참, نعم, हाँ`,
    ['1', '*', '✓', '✔', '☑', '✅'],
  ),
  uncleared: createWordSet(
    `false, f, no, n, uncleared, not cleared, falsch, nein, faux, non, falso, não, onwaar, nee, falskt, falsk, usann, nej, nei, epätosi, ei,
    fałsz, nie, nepravda, ne, hamis, nem, yanlış, yanliş, hayır, fals, nu, ложь, нет, ψευδές, όχι, いいえ, 否, 假, 偽, 아니요, 거짓, لا, नहीं,
    pending, vorgemerkt, ausstehend, en attente, pendiente, pendente, in sospeso`,
    ['0', '-', '✗', '☐'],
  ),
  failed: createWordSet(
    `declined, denied, failed, rejected, reverted, cancelled, canceled, void, voided, abgelehnt, storniert, fehlgeschlagen,
    refusé, annulé, rechazado, rifiutato, annullato, recusado, geweigerd, odrzucona, отклонено`,
  ),
};

export function findStatus(cell: string) {
  const key = getWordKey(cell);
  return (['cleared', 'uncleared', 'failed'] as const).find(status =>
    STATUS_WORDS[status].has(key),
  );
}

const BALANCE_TERMS = `balance, bal, saldo, solde, kontostand, bestand, atlikums, likutis, brought forward, carried forward, b/f, c/f, остаток, 残高, 繰越, 余额`;
const TOTAL_TERMS = `total, totals, totale, totales, totaux, totaal, totalt, subtotal, sum, summe, summa, suma, gesamt, razem, yhteensä,
  toplam, turnover, käive, apgrozījums, apyvarta, итого, 合計, 合计, 합계`;
const QUALIFIER_TERMS = `opening, closing, beginning, starting, ending, previous, initial, final, daily, current, available, ledger, statement,
  account, forward, brought, carried, b/f, c/f, grand, net, debits, credits, deposits, withdrawals, payments, amount, as, of, on, at, for, the, period,
  anfangs, end, schluss, eröffnungs, alter, neuer, am, vom, per, ancien, nouveau, précédent, créditeur, débiteur, au, anterior, inicial,
  actual, atual, do, dia, al, em, iniziale, finale, contabile, begin, eind, ingående, utgående, inngående, początkowe, końcowe,
  alg, lõpp, sākuma, beigu, pradžiai, pabaigai, входящий, исходящий, 前月, 期初, 期末`;

/** Matches a noun among qualifiers, in text without spaces, so that compounds and "S A L D O" match too. */
function compileLabel(nounList: string): RegExp {
  const joinTerms = (termList: string) =>
    splitTerms(termList).join('|').replaceAll(' ', '');
  const qualifiers = `(?:${joinTerms(QUALIFIER_TERMS)}){0,4}`;
  return new RegExp(`^${qualifiers}(?:${joinTerms(nounList)})${qualifiers}$`);
}

const BALANCE_LABEL = compileLabel(BALANCE_TERMS);
const TOTAL_LABEL = compileLabel(TOTAL_TERMS);
const SUMMARY_WORD = compileTerms(`${BALANCE_TERMS}, ${TOTAL_TERMS}`);
const DATE_SUFFIX = / (?:of|on|at|am|vom|per|au|al|em) (?:\S+ )?\d.{0,20}$/i;

function getLabelKey(cell: string): string {
  return normalizeWords(cell.replace(DATE_SUFFIX, '')).replaceAll(' ', '');
}

/** True for "Beginning balance as of 04/01/2025", and false for "Balance transfer". */
export function isBalanceLabel(cell: string): boolean {
  return BALANCE_LABEL.test(getLabelKey(cell));
}

/** True for "Total debits", and false for "Total Fuels". */
export function isTotalLabel(cell: string): boolean {
  return TOTAL_LABEL.test(getLabelKey(cell));
}

export function hasSummaryWord(cell: string): boolean {
  return SUMMARY_WORD.test(normalizeWords(cell));
}
