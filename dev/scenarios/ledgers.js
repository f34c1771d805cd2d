// Each entry gives its dates as day offsets from today. `repayments` are `[dayOffset, amountMinor, note]`.

const lentMoney = { direction: 'lent', kind: 'money', currency: 'EUR' };
const borrowedMoney = { ...lentMoney, direction: 'borrowed' };
const lentItem = { direction: 'lent', kind: 'item' };
const borrowedItem = { ...lentItem, direction: 'borrowed' };

export const SAMPLE_LEDGER = {
  personNotes: { Sam: 'Flatmate', Jonas: 'Next door' },
  entries: [
    {
      ...borrowedMoney,
      name: 'Mum',
      title: 'Car repair',
      amountMinor: 60000,
      lent: -150,
      repayments: [
        [-120, 20000],
        [-90, 20000],
        [-60, 20000],
      ],
    },
    { ...borrowedItem, name: 'Mum', title: 'Sewing machine', lent: -40, completed: -12 },
    { ...lentMoney, name: 'Sam', title: 'Taxi home', amountMinor: 3500, lent: -78, repayments: [[-62, 3500, 'Cash']] },
    { ...lentMoney, name: 'Priya', title: 'Birthday dinner', amountMinor: 2400, lent: -33, completed: -4 },
    { ...lentItem, name: 'Jonas', title: 'Clamps', quantity: 3, lent: -20, completed: -2 },
    { ...lentMoney, name: 'Mei', title: 'Ramen in Osaka', amountMinor: 4500, currency: 'JPY', lent: -45 },
    { ...borrowedMoney, name: 'Mei', title: 'Groceries', amountMinor: 4250, lent: -2, due: 7 },
    {
      ...lentItem,
      name: 'Jonas',
      title: 'Cordless drill',
      lent: -7,
      due: 4,
      note: 'With both batteries and the case.',
    },
    { ...borrowedItem, name: 'Priya', title: 'Ladder', lent: -13, due: 0 },
    { ...lentMoney, name: 'Sam', title: 'Deposit', amountMinor: 24000, lent: -26, due: 50 },
    {
      ...lentMoney,
      name: 'Sam',
      title: 'Concert tickets',
      amountMinor: 8000,
      lent: -29,
      due: -3,
      reminderPlan: 'weekly_after',
      repayments: [
        [-21, 3000, 'Cash'],
        [-8, 2000, 'Bank transfer'],
      ],
    },
  ],
};

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh of Llanfairpwll';
const LONG_TITLE =
  'The share of the deposit for the cottage by the lake that we all booked for the long August weekend';

/** The longest text and largest amounts that a layout has to hold. */
export const EXTREME_LEDGER = {
  entries: [
    {
      ...lentMoney,
      name: 'Νίκος 🎸',
      title: 'Amplifier',
      amountMinor: 1234567,
      currency: 'KWD',
      lent: -400,
      repayments: [[-380, 1234567]],
    },
    { ...borrowedMoney, name: '山田 太郎', title: '旅行', amountMinor: 1250000, currency: 'JPY', lent: -9, due: 400 },
    { ...lentMoney, name: 'محمد (work)', amountMinor: 2500000000, currency: 'IDR', lent: -5, due: 1 },
    { ...lentMoney, name: 'Tom & Jerry', title: '{{amount}} <b>', amountMinor: 1, currency: 'USD', lent: -1 },
    {
      ...borrowedMoney,
      name: LONG_NAME.slice(0, 80),
      title: 'Flights',
      amountMinor: 98765432,
      currency: 'GBP',
      lent: -30,
      due: 12,
    },
    { ...lentItem, name: LONG_NAME.slice(0, 80), title: LONG_TITLE, quantity: 9999, lent: -3, due: 0 },
    {
      ...lentMoney,
      name: LONG_NAME.slice(0, 80),
      title: LONG_TITLE,
      amountMinor: 9999999999999,
      lent: -500,
      due: -420,
      note: LONG_TITLE,
      repayments: [[-450, 1111111111111, LONG_TITLE]],
    },
  ],
};

/** Three people and ten open entries. */
export const FREE_TIER_LEDGER = {
  entries: ['Lunch', 'Cinema', 'Groceries', 'Taxi', 'Coffee', 'Parking', 'Pizza', 'Train fare', 'Gift', 'Paint'].map(
    (title, index) => ({
      ...lentMoney,
      name: ['Sam', 'Priya', 'Jonas'][index % 3],
      title,
      amountMinor: 850 + index * 300,
      lent: -5,
      due: index * 3 - 2,
    }),
  ),
};
