/** CSV files for the scenes and the benchmark. All names are invented. */
import {getSignedAmount} from '../../src/domain/balances';
import {getCurrency} from '../../src/domain/currencies';
import {CSV_HEADER} from '../../src/domain/export/csvFormat';
import type {EntryFields} from '../../src/domain/model';
import {formatDecimal} from '../../src/domain/money';

/** The bank's view of the studio sample's checking ledger, as seeded on 2027-03-18. */
export const CHECKING_STATEMENT = `Posting Date,Description,Amount,Balance,Check Number
03/17/2027,MONTHLY SERVICE FEE,-12.00,3418.55,
03/16/2027,City Parking,-18.50,3430.55,
03/15/2027,BRISTLE & HUE ART SUPPLY,-86.35,3449.05,
03/15/2027,LANTERN BOOKS ROYALTY,310.40,3535.40,
03/12/2027,CHECK 1042,-1450.00,3225.00,1042
03/11/2027,MAPLE AND CO ACH,3425.00,4675.00,
`;

export const EARLY_STATEMENT = `Account,Studio checking
Date,Description,Amount
2026-08-14,PENNYROOK STATIONERS,-23.80
2026-08-21,ELDERMOOR RAIL,-62.30
2027-03-16,MONTHLY SERVICE FEE,-12.00
Total,,-98.10
`;

export const EXPORT_WITH_ERRORS = `${CSV_HEADER}
2026-01-05,,Harbor Coffee retainer,Client work,deposit,,1800.00,true,2300.00
2026-01-12,1007,Northside Properties,Rent,payment,1450.00,,true,850.00
2026-01-20,,"Paint, brushes",Supplies,payment,30.25,,true,819.75
2026-02-02,,Print sale,Shop,deposit,,240.00,true,1059.75
2026-02-09,,ATM withdrawal,Cash,withdrawal,100.00,,true,959.75
2026-02-16,,Fiber internet,Utilities,payment,79.00,,true,880.75
2026-02-30,,Courier,Postage,payment,18.00,,true,862.75
2026-03-02,,City Parking,Travel,payment,12.505,,false,850.25
`;

export const CARD_STATEMENT = `Date,Description,Amount
03/14/2027,SALTGRASS LANE DINER,19.45
03/12/2027,PELLWORTH FUEL,38.62
03/09/2027,PAYMENT - THANK YOU,-250.00
03/02/2027,QUILLON PAPER,64.18
`;

export const AMBIGUOUS_DATES = `Date,Description,Paid out,Paid in
02/03/2027,WRENFOLD WATER,31.50,
04/03/2027,MARLOWE GATE STUDIO,,980.00
`;

export const AMBIGUOUS_AMOUNTS = `Date;Description;Amount
2027-03-02;Hall rental;-3.000
2027-03-04;Workshop fees;4.250
`;

export const UNKNOWN_MARKERS = `Kuupäev;Selgitus;Summa;Suund
2027-03-02;Pagariäri Tuulelill;4,70;Välja
2027-03-04;Kirjastus Udusulg;850,00;Sisse
2027-03-05;Raamatupood Kajakas;23,90;Välja
`;

export const UNNAMED_COLUMNS = `2027-03-02,WRENFOLD WATER,31.50,
2027-03-04,MARLOWE GATE STUDIO,,980.00
2027-03-05,ELDERMOOR RAIL,62.30,
`;

export const EXTREME_STATEMENT = `Date,Description,Amount,Reference
2027-03-15,${'WORLDWIDE MANUFACTURING & WAREHOUSING '.repeat(4)},-999999999.99,WM-2027-00 WM-2027-0
2027-03-17,${'INTERCONTINENTAL FREIGHT FORWARDING '.repeat(4)},-999999999.98,WM-2027-00 WM-2027-1
`;

/** Writes USD entries as a US bank would: newest first, with m/d/y dates and a balance column. */
export function serializeBankStatement(
  entries: readonly EntryFields[],
): string {
  const currency = getCurrency('USD');
  let balanceMinor = 0;
  const lines = entries.map(entry => {
    const [year, month, day] = entry.date.split('-');
    balanceMinor += getSignedAmount(entry);
    return [
      `${month}/${day}/${year}`,
      `"${entry.description.toUpperCase()}"`,
      formatDecimal(getSignedAmount(entry), currency),
      formatDecimal(balanceMinor, currency),
      entry.reference,
    ].join(',');
  });
  return [
    'Posting Date,Description,Amount,Balance,Check Number',
    ...lines.reverse(),
  ].join('\r\n');
}
