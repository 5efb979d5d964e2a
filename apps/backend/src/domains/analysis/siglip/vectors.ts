import { WIDTH } from "./checkpoint.ts";

export type Vector = Float32Array;

export function rowsOf(matrix: Float32Array): Vector[] {
  return Array.from({ length: matrix.length / WIDTH }, (_, row) =>
    matrix.subarray(row * WIDTH, (row + 1) * WIDTH)
  );
}

/** Two running totals let the processor overlap the additions. */
export function dot(a: Vector, b: Vector): number {
  let even = 0;
  let odd = 0;
  for (let i = 0; i < WIDTH; i += 2) {
    even += (a[i] ?? 0) * (b[i] ?? 0);
    odd += (a[i + 1] ?? 0) * (b[i + 1] ?? 0);
  }
  return even + odd;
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
