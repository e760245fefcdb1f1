type Mode = { order?: string; arrayConfig?: string };

export type Index = {
  collectionGroup: string;
  queryScope: string;
  fields: (Mode & { fieldPath: string })[];
};

type FieldOverride = {
  collectionGroup: string;
  fieldPath: string;
  indexes: (Mode & { queryScope?: string })[];
};

export type IndexFile = { indexes: Index[]; fieldOverrides: FieldOverride[] };

// The emulator reports an equality and an ascending order alike, so these are named here.
const EQUALITY_ONLY = ['searchEntries', 'memberNames'];

function modeOf({ order, arrayConfig }: Mode): string | undefined {
  return order ?? arrayConfig;
}

export function describeIndex({ collectionGroup, queryScope, fields }: Index): string {
  const parts = fields.map(field => `${field.fieldPath} ${modeOf(field)}`);
  return `${queryScope} ${collectionGroup}: ${parts.join(', ')}`;
}

/** Every index ends with the id in the direction of its last field, and doesn't say so. */
export function withoutImpliedId(index: Index): Index {
  const [id, last] = [...index.fields].reverse();
  const isImplied =
    id?.fieldPath === '__name__' && id.order === (last?.order ?? 'ASCENDING');
  return isImplied ? { ...index, fields: index.fields.slice(0, -1) } : index;
}

/** A field takes its own override, else that of the nearest map above it, else its group's. */
function overrideFor(needed: Index, file: IndexFile): FieldOverride | undefined {
  const parts = needed.fields[0].fieldPath.split('.');
  const paths = parts.map((_part, cut) => parts.slice(0, parts.length - cut).join('.'));
  const ofGroup = file.fieldOverrides.filter(
    override => override.collectionGroup === needed.collectionGroup,
  );
  return [...paths, '*']
    .map(path => ofGroup.find(override => override.fieldPath === path))
    .find(Boolean);
}

/** One field is indexed within a collection by default. An override replaces that default. */
function hasFieldIndex(needed: Index, file: IndexFile): boolean {
  const override = overrideFor(needed, file);
  if (!override) {
    return needed.queryScope === 'COLLECTION';
  }
  return override.indexes.some(
    index =>
      (index.queryScope ?? 'COLLECTION') === needed.queryScope &&
      modeOf(index) === modeOf(needed.fields[0]),
  );
}

/** Firestore merges single-field indexes for a query whose filters are all equalities. */
function isMerged(needed: Index, file: IndexFile): boolean {
  return (
    EQUALITY_ONLY.includes(needed.collectionGroup) &&
    needed.fields.every(
      field =>
        field.order === 'ASCENDING' &&
        hasFieldIndex({ ...needed, fields: [field] }, file),
    )
  );
}

export function isCovered(needed: Index, file: IndexFile): boolean {
  if (needed.fields.length === 0 || isMerged(needed, file)) {
    return true;
  }
  return needed.fields.length === 1 && needed.fields[0].fieldPath !== '__name__'
    ? hasFieldIndex(needed, file)
    : file.indexes.some(index => describeIndex(index) === describeIndex(needed));
}
