import { WIDTH } from "./checkpoint.ts";

export type Vector = Float32Array;

export function rowsOf(matrix: Float32Array): Vector[] {
  return Array.from({ length: matrix.length / WIDTH }, (_, row) =>
    matrix.subarray(row * WIDTH, (row + 1) * WIDTH)
  );
}

/** Four products at a time let the processor overlap them. */
export function dot(a: Vector, b: Vector): number {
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

export const sum = (values: readonly number[]): number => values.reduce((a, b) => a + b, 0);

/** The unit vector along the weighted sum of the given ones. */
export function meanDirection(vectors: readonly Vector[], weights?: readonly number[]): Vector {
  const total = new Float32Array(WIDTH);
  vectors.forEach((vector, row) => {
    const weight = weights?.[row] ?? 1;
    for (let i = 0; i < WIDTH; i++) {
      total[i] = (total[i] ?? 0) + weight * (vector[i] ?? 0);
    }
  });
  const length = Math.sqrt(dot(total, total));
  return total.map((value) => value / length);
}
