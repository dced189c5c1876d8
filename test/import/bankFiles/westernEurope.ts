export const WESTERN_EUROPEAN_FILES = [
  {
    title: 'a UK file whose only text column is Memo',
    currency: 'GBP',
    text: `Number,Date,Account,Amount,Subcategory,Memo
0,14/03/2025,20-00-00 00000001,-31.50,Direct Debit,WRENFOLD WATER
0,02/03/2025,20-00-00 00000001,980.00,Counter Credit,MARLOWE GATE`,
    rows: ['2025-03-02 98000 MARLOWE GATE', '2025-03-14 -3150 WRENFOLD WATER'],
  },
  {
    title: 'a sort code that is spelled like a date',
    currency: 'GBP',
    text: `Sort Code, Date, Type, Description, Value, Balance, Account Name
11-02-03,14/03/2025,D/D,WRENFOLD WATER,-31.50,968.50,SAMPLE HOLDER
11-02-03,15/03/2025,BAC,MARLOWE GATE,980.00,1948.50,SAMPLE HOLDER`,
    rows: ['2025-03-14 -3150 WRENFOLD WATER', '2025-03-15 98000 MARLOWE GATE'],
    openingBalanceMinor: 100_000,
  },
  {
    title: 'a German savings bank’s file with an empty payee',
    currency: 'EUR',
    text: `"Auftragskonto";"Buchungstag";"Valutadatum";"Buchungstext";"Verwendungszweck";"Lastschrift Ursprungsbetrag";"Auslagenersatz Ruecklastschrift";"Beguenstigter/Zahlungspflichtiger";"Betrag";"Waehrung";"Info"
"DE00";"31.03.25";"01.04.25";"ENTGELT";"Kontoführung";"";"";"";"-4,90";"EUR";"Umsatz gebucht"
"DE00";"03.03.25";"03.03.25";"GUTSCHRIFT";"RE 114";"";"";"Grünfalk Verlag";"1284,00";"EUR";"Umsatz gebucht"`,
    rows: ['2025-03-03 128400 Grünfalk Verlag', '2025-03-31 -490 Kontoführung'],
  },
  {
    title: 'S and H markers with dated balance footers',
    currency: 'EUR',
    text: `"Zeitraum:";"01.03.2025";"bis";"31.03.2025"
"Buchungstag";"Valuta";"Empfänger/Zahlungspflichtiger";"Vorgang/Verwendungszweck";"Kundenreferenz";"Währung";"Umsatz";" "
"14.03.2025";"14.03.2025";"Nordlicht Netz";"Rechnung 3";;"EUR";"39,99";"S"
"03.03.2025";"03.03.2025";"Grünfalk Verlag";"RE 114";;"EUR";"1.284,00";"H"

"01.03.2025";;;;"Anfangssaldo";"EUR";"1.000,00";"H"
"31.03.2025";;;;"Endsaldo";"EUR";"2.244,01";"H"`,
    rows: [
      '2025-03-03 128400 Grünfalk Verlag',
      '2025-03-14 -3999 Nordlicht Netz',
    ],
  },
  {
    title: 'a balance column before the amount',
    currency: 'EUR',
    text: `Kontostand vom;31.03.2025;2.244,01;EUR

Buchung;Wertstellungsdatum;Auftraggeber/Empfänger;Buchungstext;Verwendungszweck;Saldo;Währung;Betrag;Währung
14.03.2025;15.03.2025;Nordlicht Netz;Lastschrift;Rechnung 3;2.244,01;EUR;-39,99;EUR
03.03.2025;04.03.2025;Grünfalk Verlag;Gutschrift;RE 114;2.284,00;EUR;1.284,00;EUR`,
    rows: [
      '2025-03-03 128400 Grünfalk Verlag',
      '2025-03-14 -3999 Nordlicht Netz',
    ],
    openingBalanceMinor: 100_000,
  },
  {
    title: 'trailing signs and German month names',
    currency: 'EUR',
    text: `Datum;Text;Betrag in EUR
3. März 2025;Grünfalk Verlag;1.284,00+
14. Okt. 2025;Nordlicht Netz;39,99-`,
    rows: [
      '2025-03-03 128400 Grünfalk Verlag',
      '2025-10-14 -3999 Nordlicht Netz',
    ],
  },
  {
    title: 'French month names and a multi-line label',
    currency: 'EUR',
    text: `Solde au 31/07/2025;1 785,80 €

Date;Libellé;Débit euros;Crédit euros;
14 juil. 2025;"PRLV VALDORÉE

";74,20;;
1er févr. 2025;VIR GAVELOT;;1 860,00;`,
    rows: ['2025-02-01 186000 VIR GAVELOT', '2025-07-14 -7420 PRLV VALDORÉE'],
  },
  {
    title: 'a Spanish file whose balance has an unknown heading',
    currency: 'EUR',
    text: `F.Valor;Fecha;Concepto;Movimiento;Importe;Divisa;Disponible;Divisa
15/03/2025;14/03/2025;Panadería Solana;Pago con tarjeta;-4,5;EUR;1.845,5;EUR
04/03/2025;03/03/2025;Editorial Almendro;Transferencia;850;EUR;1.850;EUR`,
    rows: [
      '2025-03-03 85000 Editorial Almendro',
      '2025-03-14 -450 Panadería Solana',
    ],
    openingBalanceMinor: 100_000,
  },
  {
    title: 'an Italian file with its opening balance in the credit column',
    currency: 'EUR',
    text: `Data contabile;Data valuta;Entrate;Uscite;Causale;Descrizione operazione
01/03/2025;;+1.000,00;;;Saldo iniziale
03/03/2025;03/03/2025;+850,00;;Bonifico;Edizioni Girasole
14/03/2025;14/03/2025;;-4,50;Carta;Bar Tramontana
31/03/2025;;+1.845,50;;;Saldo finale`,
    rows: [
      '2025-03-03 85000 Edizioni Girasole',
      '2025-03-14 -450 Bar Tramontana',
    ],
  },
  {
    title: 'Dutch Af and Bij',
    currency: 'EUR',
    text: `"Datum","Naam / Omschrijving","Rekening","Tegenrekening","Code","Af Bij","Bedrag (EUR)","Mutatiesoort","Mededelingen"
"20250304","Bakkerij Duinroos","NL00BANK0000000001","","BA","Af","4,50","Betaalautomaat","Pasvolgnr: 001"
"20250303","Uitgeverij Wadloper","NL00BANK0000000001","NL00BANK0000000002","OV","Bij","850,00","Overschrijving","Factuur 12"`,
    rows: [
      '2025-03-03 85000 Uitgeverij Wadloper',
      '2025-03-04 -450 Bakkerij Duinroos',
    ],
  },
  {
    title: 'no header, with balances before and after each row',
    currency: 'EUR',
    text: `100000001\tEUR\t20250303\t1000,00\t1850,00\t20250303\t850,00\tUitgeverij Wadloper
100000001\tEUR\t20250304\t1850,00\t1845,50\t20250304\t-4,50\tBakkerij Duinroos
100000001\tEUR\t20250305\t1845,50\t1825,50\t20250305\t-20,00\tGeldautomaat`,
    rows: [
      '2025-03-03 85000 Uitgeverij Wadloper',
      '2025-03-04 -450 Bakkerij Duinroos',
      '2025-03-05 -2000 Geldautomaat',
    ],
    openingBalanceMinor: 100_000,
  },
  {
    title: 'Swiss apostrophes after a sep= line',
    currency: 'CHF',
    text: `sep=;
Buchungsdatum;Avisierungstext;Gutschrift in CHF;Lastschrift in CHF;Valuta;Saldo in CHF
14.03.2025;Käserei Firnegg;;-120.–;14.03.2025;13’380.50
03.03.2025;Atelier Gletscherblau;12'500.50;;03.03.2025;13'500.50`,
    rows: [
      '2025-03-03 1250050 Atelier Gletscherblau',
      '2025-03-14 -12000 Käserei Firnegg',
    ],
    openingBalanceMinor: 100_000,
  },
  {
    title: 'separate payer and payee columns',
    currency: 'EUR',
    text: `"Buchungsdatum";"Status";"Zahlungspflichtige*r";"Zahlungsempfänger*in";"Verwendungszweck";"Umsatztyp";"Betrag (€)"
"14.03.25";"Gebucht";"Erika Muster";"Nordlicht Netz";"Rechnung 3";"Ausgang";"-39,99"
"03.03.25";"Gebucht";"Grünfalk Verlag";"Erika Muster";"RE 114";"Eingang";"1.284"`,
    rows: [
      '2025-03-03 128400 Grünfalk Verlag',
      '2025-03-14 -3999 Nordlicht Netz',
    ],
  },
];
