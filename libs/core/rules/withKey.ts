/** A copy with this key set or, given null, without it. */
export function withKey<Table extends object, Key extends keyof Table>(
  table: Table,
  key: Key,
  value: Table[Key] | null,
): Table {
  const copy = { ...table };
  if (value === null) {
    delete copy[key];
  } else {
    copy[key] = value;
  }
  return copy;
}
