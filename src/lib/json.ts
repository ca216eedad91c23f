import * as v from 'valibot';

/** Null unless the text is JSON that fits the schema. */
export function readJson<Schema extends v.GenericSchema>(
  schema: Schema,
  text: string | null | undefined,
): v.InferOutput<Schema> | null {
  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
  const result = json.success ? v.safeParse(schema, json.output) : null;
  return result?.success ? result.output : null;
}
