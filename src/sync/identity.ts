/** Helpers that keep object identity, so that React skips what has not changed. */
import isEqual from 'lodash/isEqual';
import { shallow } from 'zustand/vanilla/shallow';

export function reuseIfEqual<T>(previous: T | null | undefined, next: T): T {
  return previous && isEqual(previous, next) ? previous : next;
}

export function reuseIfShallowEqual<T>(previous: T | null | undefined, next: T): T {
  return previous && shallow<T>(previous, next) ? previous : next;
}

/** Reuses each item of `previous` that equals the item of `next` at its index, and the list too. */
export function reuseItems<T>(
  previous: readonly T[] | undefined,
  next: readonly T[],
): readonly T[] {
  const items = next.map((item, index) => reuseIfEqual(previous?.[index], item));
  return reuseIfShallowEqual(previous, items);
}

/** Returns a function that calls `compute` only when an argument differs from the last call's. */
export function memoizeLast<Arguments extends unknown[], Result>(
  compute: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  let lastCall: { args: Arguments; result: Result } | undefined;
  return (...args) => {
    if (!lastCall || !shallow(lastCall.args, args)) lastCall = { args, result: compute(...args) };
    return lastCall.result;
  };
}
