import { COLLECTIONS, type CollectionName } from '@domain/records/collections';
import {
  areItemsChecked,
  listFields,
  type FieldConstraint,
} from '../../scripts/rules/buildFieldConditions';

/** A field with a new pattern needs an example here. Every other case follows from its schema. */
function getPatternExample(pattern: string, seed = 0) {
  const examples = [`Az09_-${seed}`, `${2026 + seed}-12-31`];
  return examples.find((text) => new RegExp(pattern).test(text));
}

function mapProperties({ properties }, getValue) {
  return Object.fromEntries(
    Object.entries(properties).map(([name, constraint]) => [name, getValue(constraint)]),
  );
}

/** Returns a valid value, which differs for each `seed` as far as the constraint allows. */
function getExampleValue(constraint: FieldConstraint, seed: number) {
  if (constraint.type === 'boolean') return seed % 2 === 0;
  if (constraint.type === 'object') {
    return mapProperties(constraint, (property) => getExampleValue(property, seed));
  }
  if (constraint.type === 'array') {
    return Array(Math.max(constraint.minItems, 1)).fill(getExampleValue(constraint.items, seed));
  }
  if (constraint.type !== 'string') {
    return constraint.minimum + (seed % (constraint.maximum - constraint.minimum));
  }
  if ('enum' in constraint) return constraint.enum[seed % constraint.enum.length];
  if ('pattern' in constraint) return getPatternExample(constraint.pattern, seed);
  return String(seed).padEnd(constraint.minLength, 'x');
}

/** Returns a value for every field of a collection. */
export function buildExampleContent(collection: CollectionName, seed: number) {
  const fields = listFields(COLLECTIONS[collection].schema);
  return Object.fromEntries(
    fields.map(({ name, constraint }) => [name, getExampleValue(constraint, seed)]),
  );
}

type FieldValues = { lowest: unknown; highest: unknown; invalid: unknown[] };

function getFieldValues(constraint: FieldConstraint): FieldValues {
  if (constraint.type === 'boolean') return { lowest: false, highest: true, invalid: ['true'] };
  if (constraint.type === 'object') {
    return {
      lowest: mapProperties(constraint, (property) => getFieldValues(property).lowest),
      highest: mapProperties(constraint, (property) => getFieldValues(property).highest),
      invalid: [''],
    };
  }
  if (constraint.type === 'array') {
    const item = getFieldValues(constraint.items);
    const highest = Array(constraint.maxItems).fill(item.highest);
    const invalid = ['', [...highest, item.highest]];
    if (areItemsChecked(constraint)) {
      invalid.push([item.invalid[0]], [...highest.slice(1), item.invalid[0]]);
    }
    return { lowest: Array(constraint.minItems).fill(item.lowest), highest, invalid };
  }
  if (constraint.type !== 'string') {
    const { minimum, maximum } = constraint;
    const wrongType = constraint.type === 'integer' ? minimum + 0.5 : NaN;
    const invalid = [minimum - 1, maximum + 1, wrongType, String(minimum)];
    return { lowest: minimum, highest: maximum, invalid };
  }
  if ('enum' in constraint) {
    return { lowest: constraint.enum[0], highest: constraint.enum.at(-1), invalid: ['unknown'] };
  }
  if ('pattern' in constraint) {
    const example = getPatternExample(constraint.pattern);
    return { lowest: example, highest: example, invalid: [`${example}/`, 1] };
  }
  const { minLength, maxLength } = constraint;
  return {
    lowest: 'x'.repeat(minLength),
    highest: `🐟\n${'x'.repeat(maxLength - 2)}`,
    invalid: [null, 'x'.repeat(maxLength + 1), ...(minLength > 0 ? [''] : [])],
  };
}

/** Returns the boundary cases of a collection's schema. */
export function buildContentCases(collection: CollectionName) {
  const fields = listFields(COLLECTIONS[collection].schema).map((field) => ({
    ...field,
    ...getFieldValues(field.constraint),
  }));
  const requiredFields = fields.filter(({ isRequired }) => isRequired);
  const buildLowest = (subset: typeof fields) =>
    Object.fromEntries(subset.map(({ name, lowest }) => [name, lowest]));
  const minimal = buildLowest(requiredFields);
  return {
    minimal,
    fullyPopulated: [
      buildLowest(fields),
      Object.fromEntries(fields.map(({ name, highest }) => [name, highest])),
    ],
    incomplete: requiredFields.map((omitted) =>
      buildLowest(requiredFields.filter((field) => field !== omitted)),
    ),
    invalidByField: fields.map(({ name, constraint, invalid }) => ({
      name,
      constraint,
      contents: invalid.map((value) => ({ ...minimal, [name]: value })),
    })),
  };
}
