import { dot } from "../../../common/models/dot.ts";
import { WIDTH } from "./checkpoint.ts";

export type Vector = Float32Array;

export function rowsOf(matrix: Float32Array): Vector[] {
  return Array.from({ length: matrix.length / WIDTH }, (_, row) =>
    matrix.subarray(row * WIDTH, (row + 1) * WIDTH)
  );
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
