export type ProgressListener = (fraction: number) => void;

/** Returns a listener for one stage of a task, which maps its 0 to 1 onto `start` to `end` of the whole. */
export function reportStage(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return fraction => onProgress?.(start + fraction * (end - start));
}
