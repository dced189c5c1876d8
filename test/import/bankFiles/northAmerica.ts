export const NORTH_AMERICAN_FILES = [
  {
    title: 'a card file whose "Payment" type is a credit',
    currency: 'USD',
    text: `Transaction Date,Post Date,Description,Category,Type,Amount,Memo
03/14/2025,03/16/2025,Payment Thank You,,Payment,250.00,
03/02/2025,03/03/2025,QUILLON PAPER,Shopping,Sale,-64.18,`,
    rows: [
      '2025-03-02 -6418 QUILLON PAPER',
      '2025-03-14 25000 Payment Thank You',
    ],
  },
  {
    title: 'a card file with negative credits and a member name',
    currency: 'USD',
    text: `Status,Date,Description,Debit,Credit,Member Name
Cleared,03/14/2025,AUTOPAY,,-250.00,SAMPLE HOLDER
Cleared,03/02/2025,QUILLON PAPER,64.18,,SAMPLE HOLDER`,
    rows: ['2025-03-02 -6418 QUILLON PAPER', '2025-03-14 25000 AUTOPAY'],
  },
  {
    title: 'unsigned amounts with Debit and Credit types',
    currency: 'USD',
    text: `Account Number,Transaction Description,Transaction Date,Transaction Type,Transaction Amount,Balance
0042,Monthly Interest,03/31/25,Credit,1.12,936.94
0042,QUILLON PAPER,03/02/25,Debit,64.18,935.82`,
    rows: ['2025-03-02 -6418 QUILLON PAPER', '2025-03-31 112 Monthly Interest'],
    openingBalanceMinor: 100_000,
  },
  {
    title: 'five decimals and an effective date',
    currency: 'USD',
    text: `"Transaction ID","Effective Date","Posting Date","Transaction Type","Amount","Check Number","Description","Balance"
"20250314 1","3/13/2025","3/14/2025","Check","-186.40000","1042","Draft","749.42000"
"20250302 1","3/1/2025","3/2/2025","Debit","-64.18000","","QUILLON PAPER","935.82000"`,
    rows: ['2025-03-02 -6418 QUILLON PAPER', '2025-03-14 -18640 Draft'],
    openingBalanceMinor: 100_000,
  },
  {
    title: 'amount columns that are named after currencies',
    currency: 'CAD',
    text: `"Account Type","Account Number","Transaction Date","Cheque Number","Description 1","Description 2","CAD$","USD$"
Chequing,00000-0000001,3/2/2025,,"TAMARACK HYDRO","BILL",-64.18,,
Chequing,00000-0000001,3/14/2025,,"LOONBAY MEDIA","PAYROLL",1250.00,,`,
    rows: [
      '2025-03-02 -6418 TAMARACK HYDRO',
      '2025-03-14 125000 LOONBAY MEDIA',
    ],
  },
  {
    title: 'YYYYMMDD dates beside a card number',
    currency: 'CAD',
    text: `Following data is valid as of 20250315120000 (Year/Month/Day/Hour/Minute/Second)

First Bank Card,Transaction Type,Date Posted, Transaction Amount,Description

'5500000000000001',DEBIT,20250302,-64.18,TAMARACK HYDRO
'5500000000000001',CREDIT,20250304,1250.0,LOONBAY MEDIA`,
    rows: [
      '2025-03-02 -6418 TAMARACK HYDRO',
      '2025-03-04 125000 LOONBAY MEDIA',
    ],
  },
  {
    title: 'no header, with the credit column before the debit column',
    currency: 'CAD',
    text: `03/02/2025,TAMARACK HYDRO,,64.18,935.82
03/14/2025,LOONBAY MEDIA,1250.00,,2185.82
03/15/2025,ACCOUNT FEE,,4.95,2180.87`,
    rows: [
      '2025-03-02 -6418 TAMARACK HYDRO',
      '2025-03-14 125000 LOONBAY MEDIA',
      '2025-03-15 -495 ACCOUNT FEE',
    ],
    openingBalanceMinor: 100_000,
  },
  {
    title: 'a summary table with its own dated header',
    currency: 'USD',
    text: `Statement Date,Total Debits,Total Credits,Closing Balance
03/31/2025,64.18,0.00,935.82

Date,Description,Debit,Credit
03/14/2025,QUILLON PAPER,64.18,`,
    rows: ['2025-03-14 -6418 QUILLON PAPER'],
  },
  {
    title: 'a budgeting app’s outflow and inflow',
    currency: 'USD',
    text: `"Account","Flag","Date","Payee","Category","Memo","Outflow","Inflow","Cleared"
"Checking","","March 2nd, 2025","Quillon Paper","Supplies","",$64.18,$0.00,"Cleared"
"Checking","","Friday, March 14, 2025","Loonbay Media","Income","",$0.00,$1250.00,"Uncleared"`,
    rows: ['2025-03-02 -6418 Quillon Paper', '2025-03-14 125000 Loonbay Media'],
  },
  {
    title: 'a space between each comma and quote',
    currency: 'USD',
    text: `Date, Description, Amount
03/14/2025, "PAINT, BRUSHES", -64.18`,
    rows: ['2025-03-14 -6418 PAINT, BRUSHES'],
  },
  {
    title: 'a running total, with dated opening and total rows',
    currency: 'USD',
    text: `Date,Description,Running Total,Amount
03/01/2025,Opening balance as of Mar 1 2025,100.00,100.00
03/14/2025,QUILLON PAPER,35.82,-64.18
03/15/2025,NORVICK PARKING,35.07,-0.75
03/31/2025,Total for the period,,-64.93`,
    rows: ['2025-03-14 -6418 QUILLON PAPER', '2025-03-15 -75 NORVICK PARKING'],
    openingBalanceMinor: 10_000,
  },
  {
    title: 'one row without a header',
    currency: 'USD',
    text: '03/14/2025,-64.18,QUILLON PAPER',
    rows: ['2025-03-14 -6418 QUILLON PAPER'],
  },
  {
    title: 'Spanish month names with cargo and abono',
    currency: 'MXN',
    text: `FECHA,DESCRIPCIÓN,CARGO,ABONO,SALDO
30/dic/2024,PAPELERÍA EL ZOPILOTE,"$1,200.00",,"$8,800.00"
02/ene/2025,SPEI TALLER NOPALINA,,"$3,000.00","$11,800.00"`,
    rows: [
      '2024-12-30 -120000 PAPELERÍA EL ZOPILOTE',
      '2025-01-02 300000 SPEI TALLER NOPALINA',
    ],
    openingBalanceMinor: 1_000_000,
  },
];
