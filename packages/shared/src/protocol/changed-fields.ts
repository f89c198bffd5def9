/**
 * What a form changed, measured against what it opened with. An update that carries nothing else
 * cannot undo what a colleague did to another field meanwhile.
 */
export function changedFields<Fields extends object>(
  opened: Fields,
  edited: Fields,
): Partial<Fields> | undefined {
  const changed = Object.entries(edited).filter(
    ([name, value]) => value !== opened[name as keyof Fields],
  );
  return changed.length > 0 ? (Object.fromEntries(changed) as Partial<Fields>) : undefined;
}
