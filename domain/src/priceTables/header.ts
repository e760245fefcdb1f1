import { fault } from '../faults';
import { foldText } from '../text';

import { findColumn } from './names';
import { COLUMNS } from './types';

import type { Column, TableFault } from './types';

export type Header = {
  positions: Record<Column, number>;
  width: number;
  /** `kg`, under the heading `Giá (đ/kg)`. */
  per: string | undefined;
  faults: TableFault[];
};

const NOTE = /[([,₫]|[ _](?=vnd|dong|d\b)/;
const IN_DONG = /^(?:₫|d|dong|vnd)?(?:\/(.+))?$/;

/** A heading's name, and the note after it as in `Giá (đồng/kg)`. */
function partsOf(heading: string): { name: string; note: string } {
  const text = foldText(heading);
  const end = NOTE.exec(text)?.index ?? text.length;
  return { name: text.slice(0, end), note: text.slice(end).replace(/[ _,()[\]]/g, '') };
}

const columnOf = (heading: string): Column | undefined =>
  findColumn(partsOf(heading).name);

/** A title may hold a word such as `Ngày` or `Nguồn`, but not most of the headings. */
export function isHeader(cells: string[]): boolean {
  return (
    new Set(cells.filter(Boolean).map(columnOf).filter(Boolean)).size > COLUMNS.length / 2
  );
}

export function readHeader(cells: string[], row: number): Header {
  const named = cells.map(columnOf);
  const positions = Object.fromEntries(
    COLUMNS.map(column => [column, named.indexOf(column)]),
  ) as Header['positions'];
  const money = IN_DONG.exec(partsOf(cells[positions.price] ?? '').note);

  function faultOf(column: Column): string | null {
    const [first, last] = [positions[column], named.lastIndexOf(column)];
    if (first < 0) {
      return fault('prices.fault.missingColumn');
    }
    if (first !== last) {
      return fault('prices.fault.repeatedColumn', {
        first: cells[first],
        second: cells[last],
      });
    }
    // Under `Giá (nghìn đồng)` every price would be read a thousand times too low.
    return column === 'price' && !money
      ? fault('prices.fault.priceHeading', { text: cells[first] })
      : null;
  }

  return {
    positions,
    width: cells.length,
    per: money?.[1],
    faults: COLUMNS.flatMap(column => {
      const reason = faultOf(column);
      return reason ? { row, column, fault: reason } : [];
    }),
  };
}
