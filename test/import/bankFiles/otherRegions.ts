export const OTHER_REGION_FILES = [
  {
    title: 'Brazilian balance rows in the amount column',
    currency: 'BRL',
    text: `"Data","Dependencia Origem","Histórico","Data do Balancete","Número do documento","Valor",
"28/02/2025","","Saldo Anterior","","0","1000.00",
"03/03/2025","","Pix Editora Sabiá","","301","850.00",
"03/03/2025","","Saldo do dia","","0","1850.00",
"14/03/2025","","Padaria Ipê","","302","-14.50",
"31/03/2025","","S A L D O","","0","1835.50",`,
    rows: [
      '2025-03-03 85000 Pix Editora Sabiá',
      '2025-03-14 -1450 Padaria Ipê',
    ],
  },
  {
    title: 'reais with C and D suffixes',
    currency: 'BRL',
    text: `Data Lançamento;Histórico;Valor (R$);Saldo (R$)
03/03/2025;Pix Editora Sabiá;R$ 1.850,00 C;R$ 1.750,00 C
14/03/2025;Aluguel Jatobá;R$ 2.000,00 D;R$ 250,00 D`,
    rows: [
      '2025-03-03 185000 Pix Editora Sabiá',
      '2025-03-14 -200000 Aluguel Jatobá',
    ],
    openingBalanceMinor: -10_000,
  },
  {
    title: 'an Indian file with the value date first',
    currency: 'INR',
    text: `S No.,Value Date,Transaction Date,Cheque Number,Transaction Remarks,Withdrawal Amount (INR ),Deposit Amount (INR ),Balance (INR )
1,02-Mar-25,03-Mar-25,-,NEFT VELMORA,0.0,"1,50,000.00","1,51,000.00"
2,13-Mar-25,14-Mar-25,-,UPI KESARVAN,45.00,0.0,"1,50,955.00"
Legends Used in Account Statement
1. UPI - Unified Payments Interface`,
    rows: ['2025-03-03 15000000 NEFT VELMORA', '2025-03-14 -4500 UPI KESARVAN'],
    openingBalanceMinor: 100_000,
  },
  {
    title: 'rupees with (Dr) and (Cr) suffixes, between lines of asterisks',
    currency: 'INR',
    text: `Date,Particulars,Withdrawal (Dr)/Deposit (Cr),Balance
********,********,********,********
03MAR2025,NEFT VELMORA,"Rs. 1,500.00(Cr)","2,500.00(Cr)"
04MAR2025,UPI KESARVAN,Rs. 45.00(Dr),"2,455.00(Cr)"
********,********,********,********`,
    rows: ['2025-03-03 150000 NEFT VELMORA', '2025-03-04 -4500 UPI KESARVAN'],
    openingBalanceMinor: 100_000,
  },
  {
    title: 'a card file that marks only its credits',
    currency: 'SGD',
    text: `Transaction Date,Description,Foreign Amount,Currency,Amount
03 Mar 2025,TEMBUSU BOOKS,20.00,USD,27.10
04 Mar 2025,PAYMENT RECEIVED,100.00,SGD,100.00 CR`,
    rows: [
      '2025-03-03 -2710 TEMBUSU BOOKS',
      '2025-03-04 10000 PAYMENT RECEIVED',
    ],
  },
  {
    title: 'Japanese dates and grouped yen',
    currency: 'JPY',
    text: `"日付","摘要","支払い金額","預かり金額","差引残高"
"2025年3月3日","振込 ツバメ出版","","85,000","185,000"
"2025年3月4日","こもれびパン","1,200円","","183,800"`,
    rows: ['2025-03-03 85000 振込 ツバメ出版', '2025-03-04 -1200 こもれびパン'],
    openingBalanceMinor: 100_000,
  },
  {
    title: 'one Japanese column for money in and out',
    currency: 'JPY',
    text: `取引日,入出金(円),取引後残高(円),入出金内容
20250303,85000,185000,ツバメ出版
20250304,-1200,183800,こもれびパン`,
    rows: ['2025-03-03 85000 ツバメ出版', '2025-03-04 -1200 こもれびパン'],
    openingBalanceMinor: 100_000,
  },
  {
    title: 'two-digit years that come first',
    currency: 'KRW',
    text: `거래일자,적요,출금액,입금액
25.02.27,제비출판,0,"850,000"
25.02.28,들꽃빵집,"4,500",0
25.03.04,달빛서점,"12,000",0`,
    rows: [
      '2025-02-27 850000 제비출판',
      '2025-02-28 -4500 들꽃빵집',
      '2025-03-04 -12000 달빛서점',
    ],
  },
  {
    title: 'an Australian file with plus signs and no header',
    currency: 'AUD',
    text: `14/03/2025,"-4.50","WATTLEBIRD BAKERY","+1845.50"
03/03/2025,"+850.00","SALTBUSH PRESS","+1850.00"`,
    rows: [
      '2025-03-03 85000 SALTBUSH PRESS',
      '2025-03-14 -450 WATTLEBIRD BAKERY',
    ],
    openingBalanceMinor: 100_000,
  },
  {
    title: 'rand amounts under a header that each page repeats',
    currency: 'ZAR',
    text: `Date,Description,Amount
2025/03/03,FYNBOS PRESS,R8 500.00
Page 2
Date,Description,Amount
2025/03/04,KAROO KOFFIE,-R45.00
2025/03/05,PROTEA FUEL,R -300.00`,
    rows: [
      '2025-03-03 850000 FYNBOS PRESS',
      '2025-03-04 -4500 KAROO KOFFIE',
      '2025-03-05 -30000 PROTEA FUEL',
    ],
  },
  {
    title: 'dinars with three decimals',
    currency: 'KWD',
    text: `Date,Details,Debit,Credit,Balance
13-03-2025,DHOW PRESS,-,"1,250.000","1,350.000"
14-03-2025,SIDRA CAFE,2.750,-,"1,347.250"`,
    rows: ['2025-03-13 1250000 DHOW PRESS', '2025-03-14 -2750 SIDRA CAFE'],
    openingBalanceMinor: 100_000,
  },
];
