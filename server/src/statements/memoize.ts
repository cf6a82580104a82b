const MAX_CACHE_SIZE = 5000;
const MAX_KEY_LENGTH = 80;

/** Caches the results of a pure function for short texts, which page layout tests many times. */
export function memoizeByText<Result>(compute: (text: string) => Result): (text: string) => Result {
  const cache = new Map<string, Result>();
  return (text) => {
    const cachedResult = cache.get(text);
    if (cachedResult !== undefined) return cachedResult;
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    const result = compute(text);
    if (text.length <= MAX_KEY_LENGTH) cache.set(text, result);
    return result;
  };
}
