import type { Call } from '../calls';

/** One stored document, with its times in ISO 8601. */
export type HeldRecord = { kind: string; path: string; fields: object };

/** Where a part stopped: the link being read, and the path of the last document given. */
export type ExportCursor = { link: string; after: string };

export type ExportPart = { records: HeldRecord[]; next: ExportCursor | null };

/** A large account comes in several parts, so that each answer stays small. */
export type ExportMyData = Call<'exportMyData', ExportCursor | null, ExportPart>;

/** The text of the export file: every record once, grouped by kind. */
export function joinExport(records: HeldRecord[], now: number): string {
  const data: Record<string, object[]> = {};
  // A document that names the person twice is found twice.
  for (const { kind, path, fields } of new Map(
    records.map(each => [each.path, each]),
  ).values()) {
    (data[kind] ??= []).push({ _path: path, ...fields });
  }
  return JSON.stringify({ exportedAt: new Date(now).toISOString(), data }, null, 2);
}
