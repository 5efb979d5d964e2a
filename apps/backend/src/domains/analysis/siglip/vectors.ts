import { WIDTH } from "./checkpoint.ts";

export type Vector = Float32Array;

export function rowsOf(matrix: Float32Array, width = WIDTH): Vector[] {
  return Array.from({ length: matrix.length / width }, (_, row) =>
    matrix.subarray(row * width, (row + 1) * width)
  );
}

export function dot(a: Vector, b: Vector): number {
  let total = 0;
  for (let i = 0; i < a.length; i++) {
    total += (a[i] ?? 0) * (b[i] ?? 0);
  }
  return total;
}

export const sum = (values: readonly number[]): number => values.reduce((a, b) => a + b, 0);

/** The unit vector that points midway between the given ones. */
export function meanDirection(vectors: readonly Vector[]): Vector {
  const total = new Float32Array(WIDTH).map((_, i) => sum(vectors.map((vector) => vector[i] ?? 0)));
  const length = Math.sqrt(dot(total, total));
  return total.map((value) => value / length);
}

export function softmax(logits: readonly number[]): number[] {
  const top = Math.max(...logits);
  const weights = logits.map((logit) => Math.exp(logit - top));
  const total = sum(weights);
  return weights.map((weight) => weight / total);
}
