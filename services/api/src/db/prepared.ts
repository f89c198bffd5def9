import { entryOf } from '@gainline/shared/collections/group-by';
import { CompiledQuery, sql, type Compilable } from 'kysely';
import type { Db } from './schema';

/** Lists can have any length, so the number of forms that a query takes needs a bound. */
const FORMS_KEPT = 200;

/** Tells the databases apart: it is `?` on SQLite and `$1` on PostgreSQL. */
const placeholder = sql.val(0);

/** Stands in for a value while a query is compiled. */
class Slot {
  constructor(readonly index: number) {}
}

/** Shared by all forms, since one long insert has thousands. */
const slots: Slot[] = [];

/** A compiled query without its syntax tree, which is most of its size. */
type Form = Pick<CompiledQuery, 'sql' | 'parameters'>;

const formOf = ({ sql, parameters }: CompiledQuery): Form => ({ sql, parameters });

function slotsFor<Values extends object>(values: Values): Values {
  let count = 0;
  const next = (): Slot => {
    const index = count++;
    return (slots[index] ??= new Slot(index));
  };
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      Array.isArray(value) ? value.map(next) : next(),
    ]),
  ) as Values;
}

/**
 * For queries that every sync runs, which Kysely takes longer to build than SQLite takes to run.
 * `build` is called once for each form: each `variant`, and each length of the lists in `values`.
 * It is given stand-ins for the values, so it may pass them to Kysely but must not look at them.
 */
export function prepared<Values extends object, Variant extends string[], Result>(
  build: (db: Db, values: Values, ...variant: Variant) => Compilable<Result>,
): (db: Db, values: Values, ...variant: Variant) => Promise<Result[]> {
  const forms = new Map<string, Form>();
  return async (db, values, ...variant) => {
    const dialect = placeholder.compile(db).sql;
    const shape = Object.entries(values).map(([name, value]) =>
      Array.isArray(value) ? `${name}[${value.length}]` : name,
    );
    if (forms.size > FORMS_KEPT) forms.clear();
    const form = entryOf(forms, `${dialect} ${variant} ${shape}`, () =>
      formOf(build(db, slotsFor(values), ...variant).compile()),
    );
    const given = ([] as unknown[]).concat(...Object.values(values));
    const parameters = form.parameters.map((it) => (it instanceof Slot ? given[it.index] : it));
    return (await db.executeQuery<Result>(CompiledQuery.raw(form.sql, parameters))).rows;
  };
}
