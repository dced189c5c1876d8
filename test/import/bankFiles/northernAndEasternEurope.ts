export const NORTHERN_AND_EASTERN_EUROPEAN_FILES = [
  {
    title: 'dated balance and turnover rows with markers',
    currency: 'EUR',
    text: `Datums;Informācija;Summa;D/K
01.03.2025;Sākuma atlikums;1000,00;K
02.03.2025;Alga;500,00;K
15.03.2025;Elektrība;125,00;D
31.03.2025;Apgrozījums;125,00;D
31.03.2025;Apgrozījums;500,00;K
31.03.2025;Beigu atlikums;1375,00;K`,
    rows: ['2025-03-02 50000 Alga', '2025-03-15 -12500 Elektrība'],
  },
  {
    title: 'a failed row and a foreign purchase under Cyrillic headings',
    currency: 'RUB',
    text: `Дата операции;Статус;Сумма операции;Валюта операции;Сумма платежа;Валюта платежа;Описание
20.03.2025 10:00:00;OK;-10,00;USD;-900,00;RUB;Quillon
16.03.2025 10:00:00;FAILED;-500,00;RUB;-500,00;RUB;Кафе
02.03.2025 10:00:00;OK;5000,00;RUB;5000,00;RUB;Зарплата`,
    rows: ['2025-03-02 500000 Зарплата', '2025-03-20 -90000 Quillon'],
    errorLineNumbers: [3],
  },
  {
    title: 'a Swedish file with row and clearing numbers',
    currency: 'SEK',
    text: `* Transaktioner Period 2025-03-01 – 2025-03-31
Radnummer,Clearingnummer,Kontonummer,Produkt,Valuta,Bokföringsdag,Transaktionsdag,Valutadag,Referens,Beskrivning,Belopp,Bokfört saldo
1,80000,1000001,"Privatkonto",SEK,2025-03-05,2025-03-04,2025-03-05,"1","Bageri Tallkotte",-45.00,9455.00
2,80000,1000001,"Privatkonto",SEK,2025-03-03,2025-03-03,2025-03-03,"2","Förlag Norrsken",8500.00,9500.00`,
    rows: [
      '2025-03-03 850000 Förlag Norrsken',
      '2025-03-04 -4500 Bageri Tallkotte',
    ],
    openingBalanceMinor: 100_000,
  },
  {
    title: 'Norwegian out and in columns',
    currency: 'NOK',
    text: `"Dato";"Forklaring";"Rentedato";"Ut fra konto";"Inn på konto"
"14.03.2025";"Bakeri Fjellro";"15.03.2025";"45,00";""
"03.03.2025";"Forlag Havørn";"03.03.2025";"";"8 500,00"`,
    rows: [
      '2025-03-03 850000 Forlag Havørn',
      '2025-03-14 -4500 Bakeri Fjellro',
    ],
  },
  {
    title: 'Danish kroner with a true minus sign',
    currency: 'DKK',
    text: `"Dato";"Tekst";"Beløb";"Saldo";"Status";"Afstemt"
"03.03.2025";"Forlaget Klitrose";"8.500,00 kr.";"9.500,00 kr.";"Udført";"Nej"
"14.03.2025";"Bager Mågevig";"−45,00 kr.";"9.455,00 kr.";"Udført";"Nej"`,
    rows: [
      '2025-03-03 850000 Forlaget Klitrose',
      '2025-03-14 -4500 Bager Mågevig',
    ],
    openingBalanceMinor: 100_000,
  },
  {
    title: 'a Finnish file with a numeric type code',
    currency: 'EUR',
    text: `Kirjauspäivä;Arvopäivä;Määrä EUROA;Laji;Selitys;Saaja/Maksaja;Viite;Viesti
3.3.2025;3.3.2025;+850,00;710;TILISIIRTO;Kustannus Revontuli;1232;Lasku 12
14.3.2025;14.3.2025;-4,50;162;KORTTIOSTO;Leipomo Kaisla;;`,
    rows: [
      '2025-03-03 85000 Kustannus Revontuli',
      '2025-03-14 -450 Leipomo Kaisla',
    ],
  },
  {
    title: 'Polish amounts with a currency code',
    currency: 'PLN',
    text: `#Saldo początkowe;1 000,00 PLN;

#Data operacji;#Opis operacji;#Rachunek;#Kategoria;#Kwota;#Saldo po operacji;
2025-03-03;"Wydawnictwo Żuraw";"eKonto";"Wpływy";2 850,00 PLN;3 850,00 PLN;
2025-03-04;"Piekarnia Kłosik";"eKonto";"Żywność";-14,50 PLN;3 835,50 PLN;

;;;;#Saldo końcowe;3 835,50 PLN;`,
    rows: [
      '2025-03-03 285000 Wydawnictwo Żuraw',
      '2025-03-04 -1450 Piekarnia Kłosik',
    ],
    openingBalanceMinor: 100_000,
  },
  {
    title: 'Hungarian dates with spaces and a final dot',
    currency: 'HUF',
    text: `Könyvelés dátuma;Partner neve;Összeg
2025. 03. 03.;Darvas Kiadó;285 000 Ft
2025. 03. 04.;Pipacs Pékség;-1 450 Ft`,
    rows: [
      '2025-03-03 28500000 Darvas Kiadó',
      '2025-03-04 -145000 Pipacs Pékség',
    ],
  },
  {
    title: 'Turkish dates with a time after a hyphen',
    currency: 'TRY',
    text: `İşlem Tarihi;Açıklama;Tutar;Bakiye
14/03/2025-09:15:02;Martı Fırını;-45,00 TL;9.455,00 TL
03/03/2025-16:40:11;Lodos Yayınları;8.500,00 TL;9.500,00 TL`,
    rows: [
      '2025-03-03 850000 Lodos Yayınları',
      '2025-03-14 -4500 Martı Fırını',
    ],
    openingBalanceMinor: 100_000,
  },
  {
    title: 'Welsh headings, an opening row and a totals line',
    currency: 'GBP',
    text: `Cyfriflen,Cyfrif cyfredol
Dyddiad,Manylion,I mewn,Allan,Gweddill
01/03/2025,Gweddill agoriadol,,,1000.00
03/03/2025,Gwasg y Wennol,850.00,,1850.00
14/03/2025,Becws Eithin,,4.50,1845.50
15/03/2025,Siop Grug,,20.00,1825.50
,Cyfanswm,850.00,24.50,`,
    rows: [
      '2025-03-03 85000 Gwasg y Wennol',
      '2025-03-14 -450 Becws Eithin',
      '2025-03-15 -2000 Siop Grug',
    ],
    openingBalanceMinor: 100_000,
  },
  {
    title: 'unknown marker words that the balance explains',
    currency: 'EUR',
    text: `Kuupäev;Selgitus;Suund;Käive;Jääk
03.03.2025;Kirjastus Udusulg;Sisse;850,00;1850,00
14.03.2025;Pagariäri Tuulelill;Välja;4,50;1845,50
15.03.2025;Raamatupood Kajakas;Välja;20,00;1825,50`,
    rows: [
      '2025-03-03 85000 Kirjastus Udusulg',
      '2025-03-14 -450 Pagariäri Tuulelill',
      '2025-03-15 -2000 Raamatupood Kajakas',
    ],
    openingBalanceMinor: 100_000,
  },
  {
    title: 'Georgian headings in reverse order',
    currency: 'GEL',
    text: `თანხა|დანიშნულება|თარიღი|№
850.00|გამომცემლობა|2025-03-03|1
-4.50|საცხობი|2025-03-04|2`,
    rows: ['2025-03-03 85000 გამომცემლობა', '2025-03-04 -450 საცხობი'],
  },
];
