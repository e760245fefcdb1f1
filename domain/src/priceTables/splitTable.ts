import Papa from 'papaparse';

import { fault } from '../faults';
import { cleanLine, PRICE_LIMITS } from '../prices';
import { excerpt } from '../text';

import { isHeader, readHeader } from './header';
import { COLUMNS } from './types';

import type { Header } from './header';
import type { TableFault, TypedRow } from './types';

type Split = { rows: TypedRow[]; faults: TableFault[] };
type Line = { row: number; cells: string[] };

const DELIMITERS = ['\t', ';', ','];
const MOST_TITLE_ROWS = 50;
const MOST_CELLS_IN_A_NOTE = 2;

const refusal = (...faults: TableFault[]): Split => ({ rows: [], faults });
const tooManyRows = (): Split =>
  refusal({ fault: fault('prices.fault.tooManyRows', { max: PRICE_LIMITS.tableRows }) });

// The library's own guess counts marks in every row, which titles and `10,500` mislead.
function findHeader(text: string): { delimiter: string; row: number } | undefined {
  return DELIMITERS.map(delimiter => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: MOST_TITLE_ROWS });
    return { delimiter, row: data.findIndex(isHeader) + 1 };
  })
    .filter(({ row }) => row > 0)
    .sort((a, b) => a.row - b.row)[0];
}

function cleaned({ row, cells: typed }: Line): Line {
  const cells = typed.map(cleanLine);
  while (cells.at(-1) === '') {
    cells.pop();
  }
  return { row, cells };
}

/** Why a row's cells can't be matched to the headings. */
function misfit(cells: string[], header: Header, delimiter: string): string | null {
  const filled = cells.filter(Boolean);
  if (filled.length <= MOST_CELLS_IN_A_NOTE) {
    return fault('prices.fault.notARow', {
      text: excerpt(filled.join(' '), PRICE_LIMITS.item.max),
    });
  }
  if (cells.length > header.width) {
    return fault('prices.fault.extraCells', { delimiter: delimiter.trim() || 'Tab' });
  }
  // An unquoted `610,000` can spill into a spare column and leave the row its right width.
  const [price = '', next = ''] = cells.slice(header.positions.price);
  return delimiter === ',' &&
    /(^|[^\d.,])\d{1,3}$/.test(price) &&
    /^\d{3}(?!\d)/.test(next)
    ? fault('prices.fault.splitPrice', { text: `${price},${next}` })
    : null;
}

function byColumn(cells: string[], { positions, per }: Header): TypedRow['cells'] {
  const named = Object.fromEntries(
    COLUMNS.map(column => [column, cells[positions[column]] ?? '']),
  ) as TypedRow['cells'];
  return per && /^[^/]+$/.test(named.price)
    ? { ...named, price: `${named.price}/${per}` }
    : named;
}

/** Cuts a table's text into the rows under its headings. */
export function splitTable(typed: string): Split {
  if (typed.length > PRICE_LIMITS.tableLength) {
    return tooManyRows();
  }
  const text = typed.replace(/\r\n?/g, '\n');
  const found = findHeader(text);
  if (!found) {
    return refusal({
      fault: text.trim() ? fault('prices.fault.noHeader') : fault('prices.fault.noRows'),
    });
  }
  const { delimiter } = found;
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  if (errors.length > 0) {
    return refusal({
      row: (errors[0].row ?? 0) + 1,
      fault: fault('prices.fault.brokenQuote'),
    });
  }
  const filled = data
    .map((cells, index) => ({ row: index + 1, cells }))
    .filter(({ row, cells }) => row >= found.row && cells.some(cleanLine));
  if (filled.length - 1 > PRICE_LIMITS.tableRows) {
    return tooManyRows();
  }
  const [headings, ...below] = filled.map(cleaned);
  const header = readHeader(headings.cells, headings.row);
  if (header.faults.length > 0) {
    return refusal(...header.faults);
  }
  // Sheets pasted one after another each bring their headings.
  const lines = below.filter(({ cells }) =>
    cells.some((cell, at) => cell !== headings.cells[at]),
  );
  if (lines.length === 0) {
    return refusal({ fault: fault('prices.fault.noRows') });
  }

  const split: Split = { rows: [], faults: [] };
  for (const { row, cells } of lines) {
    const reason = misfit(cells, header, delimiter);
    if (reason) {
      split.faults.push({ row, fault: reason });
    } else {
      split.rows.push({ row, cells: byColumn(cells, header) });
    }
  }
  return split;
}
