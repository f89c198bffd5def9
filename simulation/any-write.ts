import type { Write } from '@gainline/shared/protocol/command';
import { pick, WHOLE } from '@gainline/shared/protocol/merge';
import { linksFrom } from '@gainline/shared/protocol/references';
import type { Row, RowReader, TableName } from '@gainline/shared/protocol/rows';
import { tableOf } from '@gainline/shared/protocol/tables';
import { z } from 'zod';
import type { Dice } from './dice';

type Schema = z.core.JSONSchema.JSONSchema;
type Fields = Record<string, unknown>;

/** `label` goes into whatever text the write holds, so that every row names the tap behind it. */
export interface Whim {
  dice: Dice;
  rows: RowReader;
  label: string;
  stamp: number;
  userId: string;
}

const DAYS = ['2009-03-04', '2010-11-30', '2027-01-08', '2027-01-09', '2027-03-01'] as const;
const schemas = new Map<z.ZodType, Schema>();

function describe(type: z.ZodType): Schema {
  const schema = schemas.get(type) ?? z.toJSONSchema(type, { io: 'input', unrepresentable: 'any' });
  schemas.set(type, schema);
  return schema;
}

/** Makes up values that fit a table's schemas, naming the rows that its references allow. */
class Inventor {
  constructor(
    private readonly whim: Whim,
    private readonly table: TableName,
  ) {}

  fields(type: z.ZodType, current: Fields = {}): Fields {
    return this.value(describe(type), '', current) as Fields;
  }

  private value(schema: Schema, field: string, current: unknown): unknown {
    const { dice, stamp } = this.whim;
    const choices = schema.anyOf ?? schema.oneOf;
    if (choices) return this.value(dice.pick(choices) as Schema, field, current);
    if ('const' in schema) return schema.const;
    if (schema.enum) return dice.pick(schema.enum);
    switch (schema.type) {
      case 'object':
        return this.object(schema, field, current as Fields | undefined);
      case 'array':
        return this.list(schema, field, Array.isArray(current) ? current : []);
      case 'string':
        return this.text(schema, field);
      case 'boolean':
        return dice.chance(0.35);
      case 'integer':
      case 'number': {
        const { minimum = 0, maximum = Infinity } = schema;
        if (maximum > stamp && maximum < 10 * stamp) return stamp + dice.between(1, 7_200_000);
        return dice.between(Math.max(minimum, 1), Math.min(maximum, Math.max(minimum, 1) + 30));
      }
      default:
        return null;
    }
  }

  private object({ properties = {}, required = [] }: Schema, field: string, was?: Fields): Fields {
    const isNamed = (key: string): boolean => required.includes(key) || this.whim.dice.chance(0.3);
    const { item } = linksFrom(this.table).find((link) => link.field === field) ?? {};
    return Object.fromEntries(
      Object.entries(properties)
        .filter(([key]) => isNamed(key))
        .map(([key, schema]) => {
          const name = !field ? key : key === item ? field : `${field}.${key}`;
          return [key, this.value(schema as Schema, name, was?.[key])];
        }),
    );
  }

  private list({ items }: Schema, field: string, current: unknown[]): unknown[] {
    const { dice } = this.whim;
    const kept = current.filter(() => dice.chance(0.85));
    return dice.chance(0.7)
      ? [...new Set([...kept, this.value(items as Schema, field, {})])]
      : kept;
  }

  private text({ format, pattern, maxLength }: Schema, field: string): string {
    const { dice, rows, label } = this.whim;
    const link = linksFrom(this.table).find((each) => each.field === field);
    if (format === 'uuid') return (link && dice.pick(rows.all(link.table))?.id) ?? dice.uuid();
    if (format === 'date') return dice.pick(DAYS);
    if (/email/i.test(field)) return `${label.replace(' ', '')}@example.org`;
    return pattern ? dice.uuid().replaceAll('-', '') : label.slice(0, maxLength);
  }
}

/** A row as the server itself, or a player through it, might add one. */
export function anyRow(table: TableName, whim: Whim): Row {
  const { row } = tableOf(table);
  return row.safeParse(new Inventor(whim, table).fields(row)).data as Row;
}

/** Something that the table's rules might take, made from its declaration alone. */
export function anyWrite(table: TableName, whim: Whim): Write | undefined {
  const { dice, rows, userId } = whim;
  const { insert, update, merge, idOf } = tableOf(table);
  const inventor = new Inventor(whim, table);
  const current = dice.pick(rows.all(table));
  if (update && current && !(insert && dice.chance(0.2))) {
    const changes = inventor.fields(update.payload, current);
    const whole = merge.find(({ split }) => WHOLE in split(current))?.fields ?? [];
    const rest = whole.some((field) => field in changes) ? pick(current, whole) : {};
    return { table, op: 'update', payload: { ...rest, ...changes, id: current.id } } as Write;
  }
  if (!insert) return undefined;
  const payload = inventor.fields(insert.payload, idOf && current);
  // Where devices share a row, most inserts should meet one that is there.
  const again = idOf && current && dice.chance(0.7);
  const keys = Object.keys(payload).filter(
    (key) => !merge.some(({ fields }) => fields.includes(key)),
  );
  if (again) Object.assign(payload, pick(current, keys));
  if (idOf && insert.payload.safeParse(payload).success)
    payload.id = idOf(payload as never, userId);
  return { table, op: 'insert', payload } as Write;
}
