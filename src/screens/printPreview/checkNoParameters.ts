const MAX_LISTED_COUNT = 5;

/** Returns the `count` and `checkNos` parameters of a message. A long list keeps its first and last numbers. */
export function getCheckNoParameters(checkNos: readonly number[]): {
  count: number;
  checkNos: string;
} {
  const listed =
    checkNos.length > MAX_LISTED_COUNT
      ? [...checkNos.slice(0, 2), '…', ...checkNos.slice(-1)]
      : checkNos;
  return {count: checkNos.length, checkNos: listed.join(', ')};
}
