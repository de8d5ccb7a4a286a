import { cloneDeep } from 'es-toolkit/object/cloneDeep';
import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

/** An edit carries only these, so two devices that edit different fields both win. */
export function changedFields<Fields extends object>(
  before: object,
  after: Fields,
): Partial<Fields> {
  return cloneDeep(pickBy(after, (value, field) => !isEqual(value, Reflect.get(before, field))));
}
