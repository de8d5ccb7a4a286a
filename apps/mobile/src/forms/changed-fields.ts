import { cloneDeep, isEqual, pickBy } from 'es-toolkit';

/** An edit carries only these, so two devices that edit different fields both win. */
export function changedFields<Fields extends object>(
  before: object,
  after: Fields,
): Partial<Fields> {
  return cloneDeep(pickBy(after, (value, field) => !isEqual(value, Reflect.get(before, field))));
}
