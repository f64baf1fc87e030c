import type { SyncedTable } from '@/data/schema/synced-table';

interface FieldShape {
  /** Types, and in JSON the values of a fixed list. */
  accepts: string[];
  required?: true;
  /** Bounds by valibot's names for them, such as `max_length`. */
  limits?: Record<string, number>;
  /** The fields that merge as one value with this one. */
  together?: string[];
}

/** What the synced tables accept, by path: `medicationVersions.regimen.(false).slots.[].time`. */
export type SyncedShape = Record<string, FieldShape>;

const actionsOf = (schema) => (schema.pipe ? [...actionsOf(schema.pipe[0]), ...schema.pipe.slice(1)] : []);

function describe(shape: SyncedShape, path: string, schema, required = false) {
  const field = (shape[path] ??= { accepts: [], ...(required && { required }) });
  for (const { type, requirement } of actionsOf(schema))
    if (/^(min|gt|max|lt)_/.test(type)) field.limits = { ...field.limits, [type]: requirement };
  const accept = (...values) => field.accepts.push(...values.map((value) => JSON.stringify(value)));

  if (schema.type === 'nullable') accept(null);
  if (schema.wrapped) return describe(shape, path, schema.wrapped);
  if (schema.type === 'literal') return accept(schema.literal);
  if (schema.type === 'picklist') return accept(...schema.options);
  if (schema.type === 'union') return schema.options.forEach((option) => describe(shape, path, option));
  field.accepts.push(schema.type);
  if (schema.item) describe(shape, `${path}.[]`, schema.item);
  if (schema.type === 'variant')
    for (const option of schema.options)
      describe(shape, `${path}.(${option.entries[schema.key].literal})`, option);
  // Inside a JSON value, even a nullable key must be present.
  for (const [key, entry] of Object.entries<{ type: string }>(schema.entries ?? {}))
    describe(shape, `${path}.${key}`, entry, !['optional', 'nullish'].includes(entry.type));
}

export function shapeOf(tables: Iterable<Pick<SyncedTable, 'name' | 'rules'>>): SyncedShape {
  const shape: SyncedShape = {};
  for (const { name, rules } of tables) {
    shape[name] = { accepts: ['table'] };
    for (const [field, schema] of Object.entries(rules.fields))
      describe(shape, `${name}.${field}`, schema, rules.required.includes(field));
    for (const group of rules.together) for (const field of group) shape[`${name}.${field}`].together = group;
  }
  return shape;
}

/** The ways in which `now` would refuse or misread what a version with the shape `before` wrote. */
export function narrowings(before: SyncedShape, now: SyncedShape): string[] {
  const found = Object.keys(before)
    .filter((path) => !now[path])
    .map((path) => `${path} is gone`);
  for (const [path, { accepts, required, limits = {}, together = [] }] of Object.entries(now)) {
    const old = before[path];
    const hadParent = path.slice(0, path.lastIndexOf('.')) in before;
    if (required && hadParent && !old?.required) found.push(`${path} is now required`);
    if (!old) continue;
    for (const value of old.accepts) if (!accepts.includes(value)) found.push(`${path} refuses ${value}`);
    for (const [kind, bound] of Object.entries(limits)) {
      const oldBound = old.limits?.[kind];
      const isAsWide = /^(min|gt)_/.test(kind) ? bound <= oldBound : bound >= oldBound;
      if (!isAsWide) found.push(`${path} has a tighter ${kind}`);
    }
    if (old.together?.some((field) => !together.includes(field))) found.push(`${path} merges differently`);
  }
  return found;
}
