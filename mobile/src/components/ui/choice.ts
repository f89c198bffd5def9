export interface Choice<Value> {
  value: Value;
  label: string;
  caption?: string;
}

export function choicesOf(rows: readonly { id: string; name: string }[]): Choice<string>[] {
  return rows.map(({ id, name }) => ({ value: id, label: name }));
}

export function toggled<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
