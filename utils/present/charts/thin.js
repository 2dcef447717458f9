/** Splits points into unbroken lines, keeping only the lowest and the highest of each `bucketMs`. */
export function thinnedLines(points, bucketMs) {
  const lines = [[]];
  let bucket = null;

  function closeBucket() {
    if (!bucket) return;
    const { low, high } = bucket;
    lines.at(-1).push(low.t <= high.t ? low : high);
    if (low !== high) lines.at(-1).push(low.t <= high.t ? high : low);
    bucket = null;
  }

  for (const point of points) {
    const index = Math.floor(point.t / bucketMs);
    if (point.value === null || index !== bucket?.index) closeBucket();
    if (point.value === null) {
      if (lines.at(-1).length > 0) lines.push([]);
    } else {
      bucket ??= { index, low: point, high: point };
      if (point.value < bucket.low.value) bucket.low = point;
      if (point.value > bucket.high.value) bucket.high = point;
    }
  }
  closeBucket();
  return lines.filter((line) => line.length > 0);
}
