/**
 * A robust maximum `value` of `values`: -Infinity for fewer than two. The largest is ignored as a possible outlier.
 * On a flat face, where `flatCount` or more values lie within `bandM` of the maximum, the maximum is a noise peak and
 * their mean is returned. On a tip or a curve few values do, and the result stays near the maximum.
 */
export function computeUpperEnvelope(values, bandM, flatCount) {
  let largest = -Infinity;
  let secondLargest = -Infinity;
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    if (value <= secondLargest) continue;
    secondLargest = Math.min(value, largest);
    largest = Math.max(value, largest);
  }
  if (secondLargest === -Infinity) return { value: -Infinity, flatness: 0, count: 0 };
  const min = secondLargest - bandM;
  const max = secondLargest + bandM;
  let sum = 0;
  let count = 0;
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    if (value < min || value > max) continue;
    sum += value;
    count++;
  }
  const flatness = Math.min(1, count / flatCount) ** 2;
  return { value: secondLargest + flatness * (sum / count - secondLargest), flatness, count };
}
