/**
 * A robust maximum of `values`: the mean of those within `bandM` of the second largest. One stray value is ignored,
 * and the noise of a flat face averages out instead of adding to its extent. Gives -Infinity for fewer than two values.
 */
export function computeUpperEnvelope(values, bandM) {
  let [largest, secondLargest] = [-Infinity, -Infinity];
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    if (value <= secondLargest) continue;
    secondLargest = Math.min(value, largest);
    largest = Math.max(value, largest);
  }
  if (secondLargest === -Infinity) return -Infinity;
  const [min, max] = [secondLargest - bandM, secondLargest + bandM];
  let [sum, count] = [0, 0];
  for (let index = 0; index < values.length; index++) {
    const value = values[index];
    if (value < min || value > max) continue;
    sum += value;
    count++;
  }
  return sum / count;
}
