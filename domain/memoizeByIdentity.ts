/** Caches the result of `calculate` for each `input` object, which must never be mutated. */
export function memoizeByIdentity<Input extends object, Result>(
  calculate: (input: Input) => Result,
): (input: Input) => Result {
  const results = new WeakMap<Input, Result>();
  return (input) => {
    let result = results.get(input);
    if (result === undefined) {
      result = calculate(input);
      results.set(input, result);
    }
    return result;
  };
}
