import { type ConfidenceBand, type Figures, MEASURES, type Share } from './figures';

const HEADER = ['Photos of', ...MEASURES];

export function formatShare({ hits, total }: Share): string {
  return total === 0 ? 'none' : `${percent(hits / total)} (${hits}/${total})`;
}

export function percent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

export function figuresTable(figures: Figures): string {
  return markdownTable(
    HEADER,
    Object.entries(figures).map(([group, shares]) => [
      group,
      ...MEASURES.map(name => (shares[name] ? formatShare(shares[name]) : '')),
    ]),
  );
}

export function calibrationTable(bands: ConfidenceBand[]): string {
  return markdownTable(
    ['Confidence', 'Mean', 'Right'],
    bands.map(({ from, to, mean, right }) => [
      `${percent(from)} to ${percent(to)}`,
      percent(mean),
      formatShare(right),
    ]),
  );
}

/** Reads back the table that `figuresTable` made, from a page that it was pasted into. */
export function readFiguresTable(markdown: string): Figures {
  const table = markdown
    .split(/\n\s*\n/)
    .map(block => block.trim().split('\n').map(cellsOf))
    .find(([header]) => header.join() === HEADER.join());
  if (!table) {
    throw new Error(`The docs have no table headed: ${HEADER.join(', ')}`);
  }
  const figures: Figures = {};
  for (const [group, ...cells] of table.slice(2)) {
    figures[group] = {};
    cells.forEach((cell, column) => {
      const counts = /\((\d+)\/(\d+)\)/.exec(cell);
      if (counts) {
        figures[group][MEASURES[column]] = {
          hits: Number(counts[1]),
          total: Number(counts[2]),
        };
      }
    });
  }
  return figures;
}

function cellsOf(line: string): string[] {
  return line
    .split('|')
    .slice(1, -1)
    .map(cell => cell.trim());
}

function markdownTable(header: string[], rows: string[][]): string {
  const widths = header.map((title, column) =>
    Math.max(title.length, ...rows.map(row => row[column].length)),
  );
  return [header, widths.map(width => '-'.repeat(width)), ...rows]
    .map(
      row => `| ${row.map((cell, column) => cell.padEnd(widths[column])).join(' | ')} |`,
    )
    .join('\n');
}
