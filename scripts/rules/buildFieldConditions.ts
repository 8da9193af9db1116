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

const fieldSchema = z.union([
  scalarSchema,
  z.strictObject({ type: z.literal('array'), items: scalarSchema, maxItems: z.number() }),
]);

const objectSchema = z.object({
  properties: z.record(z.string(), fieldSchema),
  required: z.array(z.string()).default([]),
});

export type FieldConstraint = z.infer<typeof fieldSchema>;

export function describeFields(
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
  if (constraint.type === 'array') {
    // Rules have no loops, so each index gets its own condition.
    const itemConditions = Array.from({ length: constraint.maxItems }, (_, index) => {
      const conditions = buildValueConditions(`${value}[${index}]`, constraint.items);
      return `(${value}.size() <= ${index} || ${conditions.join(' && ')})`;
    });
    return [`${value} is list`, `${value}.size() <= ${constraint.maxItems}`, ...itemConditions];
  }
  if (constraint.type !== 'string') {
    const functionName = constraint.type === 'integer' ? 'isInteger' : 'isNumber';
    return [`${functionName}(${value}, ${constraint.minimum}, ${constraint.maximum})`];
  }
  if ('enum' in constraint) return [`${value} in [${constraint.enum.map(quoteString).join(', ')}]`];
  if ('pattern' in constraint) return [`${value}.matches(${quoteString(constraint.pattern)})`];
  return [`isText(${value}, ${constraint.minLength}, ${constraint.maxLength})`];
}

/** Returns rule expressions that all hold when the map `data` satisfies `schema`. */
export function buildFieldConditions(schema: z.ZodObject): string[] {
  return describeFields(schema).flatMap(({ name, isRequired, constraint }) => {
    const conditions = buildValueConditions(`data.${name}`, constraint);
    return isRequired ? conditions : [`(!('${name}' in data) || ${conditions.join(' && ')})`];
  });
}
