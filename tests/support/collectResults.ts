/** Returns every result that `provider` yields for `key`. */
export async function collectResults(provider, key, previous = null, options = {}) {
  const results = [];
  for await (const result of provider.fetchResults(key, previous, options)) results.push(result);
  return results;
}

/** Returns the final result of the provider in `providers` that handles `key`. */
export async function fetchLastResult(providers, key) {
  return (await collectResults(providers[key.type], key)).at(-1);
}
