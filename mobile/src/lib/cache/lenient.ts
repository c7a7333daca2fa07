import { z, type ZodType } from "zod";

const lenientCopies = new WeakMap<z.core.$ZodType, ZodType>();

function loosen(schema: z.core.$ZodType): ZodType {
  if (schema instanceof z.ZodObject) {
    const fields = Object.entries<ZodType>(schema.shape);
    return z.object(Object.fromEntries(fields.map(([name, field]) => [name, lenient(field)])));
  }
  if (schema instanceof z.ZodArray) return z.array(lenient(schema.element)).default([]);
  if (schema instanceof z.ZodNullable) return lenient(schema.unwrap()).nullable().default(null);
  if (schema instanceof z.ZodOptional) return lenient(schema.unwrap()).optional();
  if (schema instanceof z.ZodDefault) {
    return lenient(schema.unwrap()).default(schema.def.defaultValue);
  }
  if (schema instanceof z.ZodBoolean) return schema.default(false);
  if (schema instanceof z.ZodEnum) return z.string();
  return schema as ZodType;
}

/**
 * The schema for reading what another version stored. A field that an older one lacked becomes
 * null, empty, false or its default, and an enum takes the values that a newer server adds.
 */
export function lenient(schema: z.core.$ZodType): ZodType {
  const copy = lenientCopies.get(schema) ?? loosen(schema);
  lenientCopies.set(schema, copy);
  return copy;
}
