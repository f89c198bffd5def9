import { entrySchema } from '@gainline/shared/protocol/sync';
import { schemaOf, tableNames, tableOf } from '@gainline/shared/protocol/tables';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { openClub } from '../testing/open-club';

const FIXED_FORMATS = ['uuid', 'date'];

/** A pattern bounds a string if it is anchored and repeats nothing without a limit. */
const isFinitePattern = (pattern = '') => /^\^.*\$$/.test(pattern) && !/[*+]|,\}/.test(pattern);

/** The paths in a JSON Schema at which a value can be of any size. */
function unboundedIn(schema, path) {
  if (schema.enum || 'const' in schema || schema.not) return [];
  const choices = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (choices) return choices.flatMap((choice) => unboundedIn(choice, path));
  const unless = (isBounded) => (isBounded ? [] : [path]);

  switch ([schema.type].flat()[0]) {
    case 'string':
      return unless(
        'maxLength' in schema ||
          FIXED_FORMATS.includes(schema.format) ||
          isFinitePattern(schema.pattern),
      );
    case 'array':
      return [
        ...unless('maxItems' in schema || !schema.items),
        ...[schema.prefixItems ?? [], schema.items || []]
          .flat()
          .flatMap((item) => unboundedIn(item, `${path}[]`)),
      ];
    case 'object': {
      const { properties = {}, additionalProperties: others, propertyNames: keys } = schema;
      const named = Object.entries(properties).flatMap(([name, field]) =>
        unboundedIn(field, `${path}.${name}`),
      );
      if (!others) return named;
      if (!('maxProperties' in schema)) return [...named, `${path}{}`];
      // OpenAPI 3.0 cannot describe keys, so a record's are checked only in the tables.
      const ofKeys = keys ? unboundedIn(keys, `${path}{key}`) : [];
      return [...named, ...ofKeys, ...unboundedIn(others, `${path}{}`)];
    }
    default:
      return unless(['number', 'integer', 'boolean', 'null'].includes(schema.type));
  }
}

const unbounded = (schema, path) =>
  unboundedIn(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), path);

test('the walk finds a string, list or record with no bound, however deep', () => {
  const short = z.string().max(1);
  const loose = z.object({
    a: z.array(z.union([z.null(), z.object({ b: z.string().optional() })])).max(1),
    c: z.array(short),
    d: z.record(short, short),
    e: z.unknown(),
  });
  expect(unbounded(loose, '')).toEqual(['.a[].b', '.c', '.d{}', '.e']);
});

test('every row and every payload of a rule is bounded', () => {
  const found = tableNames.flatMap((table) => [
    ...unbounded(schemaOf(table), table),
    ...['insert', 'update'].flatMap((op) => {
      const rule = tableOf(table)[op];
      return rule ? unbounded(rule.payload, `${table}/${op}`) : [];
    }),
  ]);
  expect(found).toEqual([]);
});

test('every HTTP body and parameter is bounded, apart from what a rule checks next', async () => {
  const { app } = await openClub();
  await app.ready();
  const routes = Object.entries(app.swagger().paths).flatMap(([path, methods]) =>
    Object.values(methods).map((route) => ({ path, ...route })),
  );
  const found = routes.flatMap(({ path, requestBody, parameters = [] }) => [
    ...Object.values(requestBody?.content ?? {}).flatMap(({ schema }) => unboundedIn(schema, path)),
    ...parameters.flatMap(({ name, schema }) => unboundedIn(schema, `${path}?${name}`)),
  ]);

  expect(routes.filter(({ requestBody }) => requestBody).length).toBeGreaterThan(15);
  expect(found).toEqual(['/api/sync.groups[][]{}']);
  expect(unbounded(entrySchema, 'entry')).toEqual(['entry.payload{}']);
});
