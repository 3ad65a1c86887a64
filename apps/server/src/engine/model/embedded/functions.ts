import type { ChatModelFunctions, GbnfJsonSchema } from 'node-llama-cpp';
import type { ToolOffer } from '../answer-model.ts';

interface JsonSchema {
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
}

/** node-llama-cpp's grammars know no `anyOf` and make the model write every property, so optional ones may be null. */
function grammarOf({ properties, required = [], items, anyOf, oneOf = anyOf, ...rest }: JsonSchema): GbnfJsonSchema {
  const fields = Object.entries(properties ?? {}).map(([name, schema]) => [
    name,
    required.includes(name) ? grammarOf(schema) : { oneOf: [grammarOf(schema), { type: 'null' }] },
  ]);
  return {
    ...rest,
    ...(properties && { properties: Object.fromEntries(fields) }),
    ...(items && { items: grammarOf(items) }),
    ...(oneOf && { oneOf: oneOf.map(grammarOf) }),
  } as GbnfJsonSchema;
}

export function functionsOf(tools: ToolOffer[] = []): ChatModelFunctions | undefined {
  if (tools.length === 0) return undefined;
  return Object.fromEntries(
    tools.map(({ name, description, parameters }) => [name, { description, params: grammarOf(parameters) }]),
  );
}

/** A call's arguments as JSON, less the nulls that stand for those left out. */
export function inputOf(params: unknown): string {
  return JSON.stringify(params ?? {}, (_, value: unknown) => value ?? undefined);
}
