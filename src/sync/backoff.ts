/** Doubles from about a second. The jitter keeps phones that lost the server together from returning together. */
export const backoffMs = (failures: number, ceilingMs: number) =>
  Math.min(1000 * 2 ** failures, ceilingMs) * (0.5 + Math.random() / 2);
