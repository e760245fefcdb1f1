export {
  biggestMovers,
  boardRows,
  changeBetween,
  changeOf,
  isStale,
  searchRows,
} from './board';
export { deletePriceSchema, publishPricesSchema, reviewPricesSchema } from './calls';
export type { DeletePrice, PriceReview, PublishPrices, ReviewPrices } from './calls';
export {
  cleanLine,
  formatQuote,
  parseItemName,
  parsePriceDay,
  parseQuote,
  parseSource,
  quoteOf,
} from './fields';
export { CHART_SECTIONS, chartScale } from './chartScale';
export { correctionSchema, priceFormSchema } from './forms';
export type { PriceForm } from './forms';
export {
  chartedPoints,
  extremesOf,
  historyRows,
  isSamePoint,
  keptPoints,
  latestRow,
  pointOf,
  seriesOf,
} from './history';
export { boardId, isSeriesId, recordId, seriesIdOf } from './ids';
export type { BoardRef } from './ids';
export { itemResolver } from './itemResolver';
export { CATALOGUE, itemName } from './items';
export { PRICE_LIMITS } from './limits';
export { mergeRecords, newItemConcerns } from './review';
export type { Concern } from './review';
export { PRICE_CATEGORIES } from './types';
export type {
  ItemRef,
  PriceBoard,
  PriceCategory,
  PriceHistory,
  PricePoint,
  PriceRecord,
  PriceRow,
  Quote,
  Series,
} from './types';
export { fitsUnit, parseUnit, pricePerKg, unitName } from './units';
