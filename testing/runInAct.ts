import { act } from 'react';

/** Calls `callback` inside `act`, unless `waitFor` has suspended the act environment. */
export function runInAct<Result>(callback: () => Result): Result {
  if (!globalThis.IS_REACT_ACT_ENVIRONMENT) return callback();
  let result;
  act(() => {
    result = callback();
  });
  return result;
}
