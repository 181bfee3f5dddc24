import type { z } from 'zod';

type JsonObject = Record<PropertyKey, unknown>;

function isObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}

/** Returns the innermost array element on `path`, or else the top-level field. */
function findEnclosingItem(
  state: unknown,
  path: PropertyKey[],
): { container: JsonObject; key: PropertyKey } | undefined {
  let item: { container: JsonObject; key: PropertyKey } | undefined;
  let container = state;
  for (const key of path) {
    if (!isObject(container)) break;
    if (Array.isArray(container) ? key in container : container === state) {
      item = { container, key };
    }
    container = container[key];
  }
  return item;
}

/**
 * Mutates `state` until it matches `schema`: it removes each invalid array element, and resets each
 * other invalid top-level field to its value in `initialState`.
 */
export function removeInvalidItems<State>(
  state: unknown,
  schema: z.ZodType<State>,
  initialState: State,
): State {
  const resetKeys = new Set<PropertyKey>();
  for (;;) {
    const result = schema.safeParse(state);
    if (result.success) return result.data;
    const invalidIndexes = new Map<unknown[], Set<PropertyKey>>();
    const resetKeyCount = resetKeys.size;
    for (const item of result.error.issues.map(({ path }) => findEnclosingItem(state, path))) {
      if (!item) continue;
      const { container, key } = item;
      if (Array.isArray(container)) {
        invalidIndexes.set(container, (invalidIndexes.get(container) ?? new Set()).add(key));
        continue;
      }
      resetKeys.add(key);
      if (isObject(initialState) && key in initialState) container[key] = initialState[key];
      else Reflect.deleteProperty(container, key);
    }
    if (invalidIndexes.size === 0 && resetKeys.size === resetKeyCount) return initialState;
    for (const [items, indexes] of invalidIndexes) {
      items.splice(0, items.length, ...items.filter((_item, index) => !indexes.has(index)));
    }
  }
}

function getItemIdentity(item: unknown): unknown {
  return isObject(item) && 'id' in item ? item.id : JSON.stringify(item);
}

function appendMissingItems(current: unknown, recovered: unknown): unknown {
  if (!Array.isArray(current) || !Array.isArray(recovered)) return current;
  const identities = new Set(current.map(getItemIdentity));
  return current.concat(recovered.filter((item) => !identities.has(getItemIdentity(item))));
}

/** Adds the top-level fields and list items of `recovered` that `current` lacks. */
export function mergeStates<State>(current: State, recovered: State): State {
  if (Array.isArray(current) || !isObject(current) || !isObject(recovered)) {
    return appendMissingItems(current, recovered) as State;
  }
  const fields = Object.entries(current).map(([key, value]) => [
    key,
    appendMissingItems(value, recovered[key]),
  ]);
  return { ...recovered, ...Object.fromEntries(fields) } as State;
}
