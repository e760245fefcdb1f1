export const PRICE_LIMITS = {
  item: { min: 2, max: 60 },
  source: { min: 1, max: 120 },
  // The floor catches a spreadsheet that has turned 10.000 into 10.
  price: { min: 100, max: 2_000_000_000 },
  rangeRatio: 10,
  earliestDay: '2000-01-01',
  tableRows: 5000,
  tableLength: 2_000_000,
  boardRows: 500,
  historyDays: 90,
  staleAfterDays: 7,
  jumpPercent: 30,
} as const;
