export const PAYMENT_APP_FILES = [
  {
    title: 'gross, fee and net amounts in two currencies',
    currency: 'USD',
    text: `"Date","Time","TimeZone","Name","Type","Status","Currency","Gross","Fee","Net","Transaction ID","Shipping and Handling Amount","Balance","Balance Impact"
"03/13/2025","09:15:02","PDT","Odalys Fenwick","Website Payment","Completed","USD","100.00","-3.20","96.80","1AB23456CD","0.00","96.80","Credit"
"03/14/2025","10:00:00","PDT","Grünfalk Verlag","Website Payment","Completed","EUR","50.00","-2.00","48.00","2AB23456CD","0.00","48.00","Credit"
"03/15/2025","11:30:45","PDT","","General Withdrawal","Completed","USD","-90.00","0.00","-90.00","3AB23456CD","","6.80","Debit"`,
    rows: [
      '2025-03-13 9680 Odalys Fenwick',
      '2025-03-15 -9000 General Withdrawal',
    ],
    openingBalanceMinor: 0,
    errorLineNumbers: [3],
  },
  {
    title: 'a fee on top of the amount, and a reverted row',
    currency: 'GBP',
    text: `Type,Product,Started Date,Completed Date,Description,Amount,Fee,Currency,State,Balance
TOPUP,Current,2025-03-03 09:15:02,2025-03-03 09:15:04,Top-up,500.00,0.00,GBP,COMPLETED,500.00
CARD_PAYMENT,Current,2025-03-04 12:00:00,,Eldermoor Rail,-1.00,0.00,GBP,REVERTED,
ATM,Current,2025-03-05 18:20:00,2025-03-06 04:00:00,Cash,-250.00,1.00,GBP,COMPLETED,249.00
FEE,Current,2025-03-07 01:00:00,2025-03-07 01:00:00,Plan fee,0.00,3.99,GBP,COMPLETED,245.01`,
    rows: [
      '2025-03-03 50000 Top-up',
      '2025-03-05 -25100 Cash',
      '2025-03-07 -399 Plan fee',
    ],
    openingBalanceMinor: 0,
    errorLineNumbers: [3],
  },
  {
    title: 'fees that the amount already includes',
    currency: 'EUR',
    text: `"Transfer ID",Date,Amount,Currency,Description,"Payment Reference","Running Balance","Exchange Rate","Payer Name","Payee Name",Merchant,"Total fees"
CARD-3,15-03-2025,-4.50,EUR,"Card transaction at Bar Tramontana",,644.40,,,,,0.00
TRANSFER-2,14-03-2025,-201.10,EUR,"Sent money to Ilse Varga",Rent,648.90,1.08412,,"Ilse Varga",,1.10
TRANSFER-1,03-03-2025,850.00,EUR,"Received money from Saltbush Press",INV 12,850.00,,"Saltbush Press",,,0.00`,
    rows: [
      '2025-03-03 85000 Saltbush Press',
      '2025-03-14 -20110 Ilse Varga',
      '2025-03-15 -450 Card transaction at Bar Tramontana',
    ],
    openingBalanceMinor: 0,
  },
  {
    title: 'a local amount beside money out and money in',
    currency: 'GBP',
    text: `Transaction ID,Date,Time,Type,Name,Emoji,Category,Amount,Currency,Local amount,Local currency,Notes and #tags,Address,Receipt,Description,Category split,Money Out,Money In
tx_01,03/03/2025,09:15:02,Faster payment,Marlowe Gate,,Income,980.00,GBP,980.00,GBP,,,,INV 12,,,980.00
tx_02,14/03/2025,12:00:00,Card payment,Bar Tramontana,☕,Eating out,-3.80,GBP,-4.50,EUR,,,,BAR TRAMONTANA ROMA,,-3.80,`,
    rows: ['2025-03-03 98000 Marlowe Gate', '2025-03-14 -380 Bar Tramontana'],
  },
  {
    title: 'a partner name beside an account name',
    currency: 'EUR',
    text: `"Booking Date","Value Date","Partner Name","Partner Iban",Type,"Payment Reference","Account Name","Amount (EUR)","Original Amount","Original Currency","Exchange Rate"
2025-03-03,2025-03-04,"Eldermoor Rail",,Presentment,,"Main Account",-11.9,10.0,GBP,1.19`,
    rows: ['2025-03-03 -1190 Eldermoor Rail'],
  },
  {
    title: 'timestamps with zones under camel-case headings',
    currency: 'USD',
    text: `id,createdAt,counterpartyName,transactionAmount
4100000000000000001,2025-03-03T23:30:00-08:00,Odalys Fenwick,+ $25.00
4100000000000000002,2025-03-04T00:10:00.250Z,Saltgrass Diner,- $19.45`,
    rows: [
      '2025-03-03 2500 Odalys Fenwick',
      '2025-03-04 -1945 Saltgrass Diner',
    ],
  },
];
