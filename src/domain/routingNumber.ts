const CHECKSUM_WEIGHTS = [3, 7, 1, 3, 7, 1, 3, 7, 1];

/** `routing` is nine digits. */
export function hasValidRoutingChecksum(routing: string): boolean {
  const weightedSum = CHECKSUM_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * Number(routing[index]),
    0,
  );
  return weightedSum % 10 === 0;
}

/** Checks are drawn on Federal Reserve districts 01–12, which thrift institutions write as 21–32. */
export function hasCheckRoutingPrefix(routing: string): boolean {
  return /^(0[1-9]|1[0-2]|2[1-9]|3[0-2])/.test(routing);
}
