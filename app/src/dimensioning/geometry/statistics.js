export function clampValue(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

export function computeMean(values) {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index];
  return sum / values.length;
}

export function computeMedian(values) {
  const sorted = values.slice().sort((a, b) => a - b);
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

/** The item with the highest `getScore(item)`, or undefined when `items` is empty. */
export function findMaximum(items, getScore) {
  let bestItem;
  let bestScore = -Infinity;
  for (let index = 0; index < items.length; index++) {
    const score = getScore(items[index]);
    if (score > bestScore) {
      bestItem = items[index];
      bestScore = score;
    }
  }
  return bestItem;
}

/** Least-squares line through `values` at positions `firstPosition`, `firstPosition + 1`, and so on. */
export function fitLine(values, firstPosition) {
  const count = values.length;
  const middle = (count - 1) / 2;
  let moment = 0;
  for (let index = 0; index < count; index++) moment += (index - middle) * values[index];
  const slope = (12 * moment) / (count * (count * count - 1));
  return { slope, intercept: computeMean(values) - slope * (firstPosition + middle) };
}
