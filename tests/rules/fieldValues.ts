import { FIELD_SCHEMAS, type CollectionName } from '@domain/records/collections';
import { describeFields, type FieldConstraint } from '../../scripts/rules/buildFieldConditions';

// A field with a new pattern needs an example here. Every other case follows from its schema.
const PATTERN_EXAMPLES = ['Az09_-', '2026-12-31'];

type FieldValues = { lowest: unknown; highest: unknown; invalid: unknown[] };

function getFieldValues(constraint: FieldConstraint): FieldValues {
  if (constraint.type === 'boolean') return { lowest: false, highest: true, invalid: ['true'] };
  if (constraint.type === 'array') {
    const item = getFieldValues(constraint.items);
    const highest = Array(constraint.maxItems).fill(item.highest);
    const invalid = ['', [...highest, item.highest], [...highest.slice(1), item.invalid[0]]];
    return { lowest: [], highest, invalid };
  }
  if (constraint.type !== 'string') {
    const { minimum, maximum } = constraint;
    const wrongType = constraint.type === 'integer' ? minimum + 0.5 : NaN;
    return { lowest: minimum, highest: maximum, invalid: [minimum - 1, maximum + 1, wrongType] };
  }
  if ('enum' in constraint) {
    return { lowest: constraint.enum[0], highest: constraint.enum.at(-1), invalid: ['unknown'] };
  }
  if ('pattern' in constraint) {
    const example = PATTERN_EXAMPLES.find((text) => new RegExp(constraint.pattern).test(text));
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
  const fields = describeFields(FIELD_SCHEMAS[collection]).map((field) => ({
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
    invalidByField: fields.map(({ name, invalid }) => ({
      name,
      contents: invalid.map((value) => ({ ...minimal, [name]: value })),
    })),
  };
}
