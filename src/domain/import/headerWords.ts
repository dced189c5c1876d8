/** What column headings mean. A heading only chooses among the columns whose cells fit a role. */
import {compileTerms, normalizeWords} from './words';

const HEADING_PATTERNS = {
  date: `date, dates, dt, *datum*, *dato, data, fecha, f valor, *buchungstag, buchung, *dag, *päivä, posted, tarih*, tanggal,
    ngày, дата, ημερομηνία, תאריך, *تاريخ, *日, *日付*, *日期*, *时间*, *일자*, *일시*, timestamp`,
  transactionDate: `trans*, tran, txn, purchase, opera*, started, umsatz*, beleg*, *取引*, *利用*, *交易*`,
  valueDate: `value, valeur, valor, valut*, wert*, rente*, arvo*, waluty, effective, due, statement, settle*`,
  balance: `balance, bal, running, *saldo*, solde, *kontostand*, guthaben, zůstatek, egyenleg, sold, bakiye, остаток, баланс, υπόλοιπο, số dư,
    יתרה, *رصيد, *残高*, *余额*, *餘額*, *잔액*`,
  debit: `debit*, debet*, dr, withdraw*, payment, payments, out, outflow, spent, purchases, charge, charges, expense*, soll, belastung*,
    lastschrift, *ausgang, ausgabe*, cargo, cargos, debe, retiro*, addebit*, uscite, dare, saída*, af, uttag, ut, hævet,
    obciążeni*, wydatki, borç, расход, списание, дебет, *出金*, *引出*, *支払*, *払戻*, *支出*, *출금*`,
  credit: `credit*, kredit*, cr, deposit*, money in, paid in, amount in, inflow, received, receipts, income, lodg*, haben, gutschrift*,
    *eingang, einnahme*, abono*, haber, ingreso*, accredit*, entrate, avere, entrada*, bij, insättning*, inn, innskudd, indsat,
    uznani*, wpływy, alacak, приход, зачисление, кредит, *入金*, *入出金*, *預入*, *預り*, *預かり*, *預け*, *收入*, *存入*, *입금*`,
  cardCharges: `purchases, charges`,
  cardPayments: `payments`,
  amount: `amount*, amt, value, sum, total, gross, *betrag*, umsatz, brutto, montant*, importe, importo, monto, valor, *bedrag*, *belopp*,
    *beløb*, *beløp*, määrä, summa, kwota, částka, objem, összeg, suma, tutar*, jumlah, сумма, ποσό, *金額*, *金额*, *금액*`,
  netAmount: `net, netto, neto, líquido, billing, billed, account amount, in account currency`,
  grossAmount: `gross, brutto, brut, bruto, lordo`,
  foreignAmount: `foreign, original*, orig, local, exchange, rate, fremd*, ursprüng*, *kurs, origine, cambio, *現地*`,
  fee: `fee, fees, gebühr*, frais, comisión, commission*, tarifa, kosten, opłata`,
  identifier: `id, no, nr, num, number, *nummer*, numéro, code, zip, phone, iban, bic, bsb, mcc, year`,
  payee: `payee, merchant, name, counterparty, counter party, beneficiary, vendor, *empfänger*, begünstigter, beguenstigter,
    auftraggeber*, bénéficiaire, nom, beneficiario, nombre, nome, estabelecimento, naam, tegenpartij, mottagare, navn, namn, saaja*,
    kontrahent*, odbiorca, получатель, *店名*, *利用先*, *对方*`,
  payer: `payer, sender name, zahlungspflichtige*, absender, maksaja`,
  description: `description*, desc, narration, narrative, particulars, beschreibung*, verwendungszweck, libellé*, concepto, descri*,
    histórico, lançamento, omschrijving*, beskrivning, beskrivelse, forklaring, rubrik, text, tekst, opis, tytuł, popis, açıklama,
    keterangan, описание, назначение, *摘要*, *内容*, *적요*`,
  memo: `memo, note, notes, detail*, remark*, comment*, message, title, purpose, buchungstext, avisierungstext, notiz*, communication*,
    observa*, causale, dettagli, mededeling*, viesti, *メモ*, *備考*, *备注*`,
  ownAccount: `account name, account description, holder, cardholder, member, card, product, bank, payer, category, type, city, country, state,
    address, konto*, *konto, rekening`,
  transactionType: `type`,
  checkNumber: `check, cheque, chq, chk, scheck*, assegno`,
  reference: `ref, refer*, serial, documento, beleg*`,
  category: `categor*, kategor*, категория`,
  status: `cleared, reconciled, status, state, statut, état, estado, stato, статус`,
  currency: `currency, ccy, währung, waehrung, devise, moneda, divisa, moeda, munt*, valuta, waluta, валюта`,
};

export type HeadingKind = keyof typeof HEADING_PATTERNS;

/** "Amount in USD" is not the credit heading "Amount in", nor "Posted amount" the date heading "Posted". */
const PLAIN_AMOUNT_HEADING = /amount \(?in [a-z]{3}\b|posted amount/i;

const compiledPatterns = new Map(
  Object.entries(HEADING_PATTERNS).map(([kind, termList]) => [
    kind,
    compileTerms(termList),
  ]),
);

export function isHeadingOf(kind: HeadingKind, heading: string): boolean {
  const words = normalizeWords(
    heading
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .replace(PLAIN_AMOUNT_HEADING, 'amount'),
  );
  // "In" is a credit heading only on its own.
  return (
    compiledPatterns.get(kind)?.test(words === 'in' ? 'money in' : words) ??
    false
  );
}
