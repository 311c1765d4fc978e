/** fast-check arbitraries for the subset of OpenAPI 3.0 schemas that the server's document uses. */
import fc from 'fast-check';

const EDGE_CASE_STRINGS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  'a\udc00',
  "'; --",
  '%',
  '__proto__',
  'constructor',
  'NaN',
  '1e999',
  '0000-00-00',
  'x'.repeat(9000),
];
/** `serializeJson` writes the infinities as literals that overflow a double. */
const EDGE_CASE_NUMBERS = [-1, 0.5, 2 ** 15, 2 ** 31, 2 ** 53, 2 ** 63, 1e308, -1e308, 5e-324, Infinity, -Infinity];

const edgeCaseValue = fc.oneof(
  fc.constantFrom(...EDGE_CASE_STRINGS),
  fc.constantFrom(...EDGE_CASE_NUMBERS),
  fc.constantFrom(undefined, null, true, [], [[]], [null], {}, { toString: 1 }, { '\0': '\0' }),
);

/** Values for the properties whose rules a JSON schema cannot state. Without them no request would reach a handler. */
const STRINGS_BY_NAME = {
  timeZone: fc.constantFrom('UTC', 'Asia/Tokyo', 'Pacific/Kiritimati', 'america/st_johns'),
  email: fc.emailAddress(),
};

function createStringArbitrary(schema, name) {
  const { format, pattern, minLength = 0, maxLength } = schema;
  if (name in STRINGS_BY_NAME) return STRINGS_BY_NAME[name];
  if (format === 'uuid') return fc.uuid();
  if (format === 'date') return fc.constantFrom('0000-01-01', '1969-12-31', '2027-01-13', '2028-01-31', '9999-12-31');
  if (pattern !== undefined) return fc.stringMatching(new RegExp(pattern));
  return fc.oneof(fc.string({ minLength, maxLength }), fc.string({ unit: 'binary', minLength, maxLength }));
}

function createNonNullArbitrary(schema, name) {
  const alternatives = schema.oneOf ?? schema.anyOf;
  if (alternatives) return fc.oneof(...alternatives.map((alternative) => createSchemaArbitrary(alternative, name)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const range = { min: schema.minimum, max: schema.maximum };
  switch (schema.type) {
    case 'object': {
      const properties = Object.entries(schema.properties ?? {});
      const model = Object.fromEntries(properties.map(([key, value]) => [key, createSchemaArbitrary(value, key)]));
      return fc.record(model, { requiredKeys: schema.required ?? [], noNullPrototype: true });
    }
    case 'array':
      return fc.array(createSchemaArbitrary(schema.items, name), { maxLength: Math.min(schema.maxItems ?? 4, 4) });
    case 'string':
      return createStringArbitrary(schema, name);
    case 'integer':
      return fc.integer(range);
    case 'number':
      return fc.oneof({ arbitrary: fc.integer(range), weight: 4 }, fc.double({ ...range, noNaN: true }));
    case 'boolean':
      return fc.boolean();
    default:
      return fc.jsonValue({ maxDepth: 2 });
  }
}

export function createSchemaArbitrary(schema, name = '') {
  const arbitrary = createNonNullArbitrary(schema, name);
  return schema.nullable ? fc.option(arbitrary) : arbitrary;
}

function listMembers(container) {
  if (typeof container !== 'object' || container === null) return [];
  return Object.entries(container).flatMap(([key, value]) => [{ container, key }, ...listMembers(value)]);
}

/** Replaces one value, at any depth, with an edge case of any type. */
export function createCorruptedArbitrary(arbitrary) {
  return fc.tuple(arbitrary, fc.noBias(fc.nat()), edgeCaseValue).map(([original, index, replacement]) => {
    const copy = structuredClone(original);
    const members = listMembers(copy);
    const { container, key } = members[index % members.length];
    container[key] = replacement;
    return copy;
  });
}

export function serializeJson(value) {
  const json = JSON.stringify(value, (_key, item) => (item === Infinity || item === -Infinity ? `${item}` : item));
  return json?.replace(/"(-?)Infinity"/g, '$11e999');
}
