/** The dot product. Four terms at a time let the processor overlap them. */
export function dot(a: Float32Array, b: Float32Array): number {
  let total = 0;
  for (let i = 0, { length } = a; i < length; i += 4) {
    total +=
      (a[i] ?? 0) * (b[i] ?? 0) +
      (a[i + 1] ?? 0) * (b[i + 1] ?? 0) +
      (a[i + 2] ?? 0) * (b[i + 2] ?? 0) +
      (a[i + 3] ?? 0) * (b[i + 3] ?? 0);
  }
  return total;
}
