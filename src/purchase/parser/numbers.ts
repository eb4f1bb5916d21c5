export function sumBy<Element>(
  elements: readonly Element[],
  getValue: (element: Element) => number,
): number {
  return elements.reduce((sum, element) => sum + getValue(element), 0);
}

/** Returns 0 when `elements` is empty. */
export function calculateWeightedMedian<Element>(
  elements: readonly Element[],
  getValue: (element: Element) => number,
  getWeight: (element: Element) => number,
): number {
  const entries = elements
    .map(element => ({ value: getValue(element), weight: getWeight(element) }))
    .sort((left, right) => left.value - right.value);
  let remainingWeight = sumBy(entries, entry => entry.weight) / 2;
  for (const { value, weight } of entries) {
    remainingWeight -= weight;
    if (remainingWeight <= 0) {
      return value;
    }
  }
  return 0;
}
