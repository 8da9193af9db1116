import { z } from 'zod';

// The JSON Schema keywords that have a translation. Any other keyword fails the generator.
const scalarSchema = z.union([
  z.strictObject({ type: z.literal('boolean') }),
  z.strictObject({ type: z.enum(['number', 'integer']), minimum: z.number(), maximum: z.number() }),
  z.strictObject({ type: z.literal('string'), enum: z.array(z.string()) }),
  z.strictObject({ type: z.literal('string'), pattern: z.string() }),
  z.strictObject({
    type: z.literal('string'),
    minLength: z.number().default(0),
    maxLength: z.number(),
  }),
]);

// Each checked list item costs about 15 of a write's 1,000 expressions.
const MAX_CHECKED_ITEM_COUNT = 15;

// The largest repetition count that the rules' regular expressions accept.
const MAX_REPETITION_COUNT = 1000;

const itemObjectSchema = z.object({
  type: z.literal('object'),
  properties: z.record(z.string(), scalarSchema),
});

const fieldSchema = z.union([
  scalarSchema,
  z.strictObject({
    type: z.literal('array'),
    items: z.union([scalarSchema, itemObjectSchema]),
    minItems: z.number().default(0),
    maxItems: z.number(),
  }),
  // A map with any keys, such as `editedAt`.
  z.object({ type: z.literal('object'), propertyNames: z.object({}) }),
]);

const objectSchema = z.object({
  properties: z.record(z.string(), fieldSchema),
  required: z.array(z.string()).default([]),
});

export type FieldConstraint = z.infer<typeof fieldSchema | typeof itemObjectSchema>;

/** Rules have no loops, so only the schema checks the items of a long list or a list of objects. */
export function areItemsChecked(list: { items: FieldConstraint; maxItems: number }): boolean {
  return list.items.type !== 'object' && list.maxItems <= MAX_CHECKED_ITEM_COUNT;
}

export function listFields(
  schema: z.ZodObject,
): { name: string; isRequired: boolean; constraint: FieldConstraint }[] {
  const { properties, required } = objectSchema.parse(z.toJSONSchema(schema));
  return Object.entries(properties).map(([name, constraint]) => ({
    name,
    isRequired: required.includes(name),
    constraint,
  }));
}

export function quoteString(text: string): string {
  return `'${text.replace(/['\\]/g, '\\$&')}'`;
}

function buildValueConditions(value: string, constraint: FieldConstraint): string[] {
  if (constraint.type === 'boolean') return [`${value} is bool`];
  if (constraint.type === 'object') return [`${value} is map`];
  if (constraint.type === 'array') {
    const { items, minItems, maxItems } = constraint;
    const checkedCount = areItemsChecked(constraint) ? maxItems : 0;
    const itemConditions = Array.from({ length: checkedCount }, (_, index) => {
      const conditions = buildValueConditions(`${value}[${index}]`, items);
      return `(${value}.size() <= ${index} || ${conditions.join(' && ')})`;
    });
    const sizeCondition = `isNumber(${value}.size(), ${minItems}, ${maxItems})`;
    return [`${value} is list`, sizeCondition, ...itemConditions];
  }
  if (constraint.type !== 'string') {
    const { type, minimum, maximum } = constraint;
    if (type === 'integer') return [`isInteger(${value}, ${minimum}, ${maximum})`];
    // Comparing a value of another type is an error, which denies the write.
    return [`${value} >= ${minimum}`, `${value} <= ${maximum}`];
  }
  if ('enum' in constraint) return [`${value} in [${constraint.enum.map(quoteString).join(', ')}]`];
  if ('pattern' in constraint) return [`${value}.matches(${quoteString(constraint.pattern)})`];
  const { minLength, maxLength } = constraint;
  // A pattern takes far fewer of a write's 1,000 expressions than the function does.
  return maxLength <= MAX_REPETITION_COUNT
    ? [`${value}.matches('(?s).{${minLength},${maxLength}}')`]
    : [`isText(${value}, ${minLength}, ${maxLength})`];
}

/** Returns rule expressions that all hold when the map `data` satisfies `schema`. */
export function buildFieldConditions(schema: z.ZodObject): string[] {
  return listFields(schema).flatMap(({ name, isRequired, constraint }) => {
    const conditions = buildValueConditions(`data.${name}`, constraint);
    return isRequired ? conditions : [`(!('${name}' in data) || ${conditions.join(' && ')})`];
  });
}
