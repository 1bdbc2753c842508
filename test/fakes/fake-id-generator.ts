/** Returns a generator of `id-1`, `id-2` and so on. */
export function createFakeIdGenerator(): () => string {
  let idCount = 0;
  return () => `id-${++idCount}`;
}
