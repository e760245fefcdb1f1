export { lastSheet, readSheet, sheetSchema } from './lastSheet';
export type { SheetChanges, SheetForm } from './lastSheet';
export { pastedTableSchema } from './pastedTable';
export { readPriceTable } from './readPriceTable';
export type { TableFault, TableReading } from './types';
