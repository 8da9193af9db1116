/** Like `Promise.all`, but rejects only after all have settled, so no request outlives its sync. */
export async function waitForAll<Result>(promises: Promise<Result>[]): Promise<Result[]> {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
