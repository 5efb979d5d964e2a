const LONG_EDGE_PX = 1024;
const MOST_BYTES = 150_000;
const FIRST_QUALITY = 0.7;
const LOWER_QUALITIES = [0.6, 0.5, 0.4, 0.3, 0.2, 0.1, 0.05];

interface Size {
  width: number;
  height: number;
}

/** Shrinks the long edge to the limit. A smaller picture keeps its size. */
export function uploadSize({ width, height }: Size): Size {
  const scale = Math.min(1, LONG_EDGE_PX / Math.max(width, height));
  const scaled = (edge: number) => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** Encodes at falling quality until the JPEG is small enough for one bar of signal. */
export async function encodeToFit<Jpeg extends { size: number }>(
  encode: (quality: number) => Promise<Jpeg>,
  discard?: (tooBig: Jpeg) => void
): Promise<Jpeg> {
  let jpeg = await encode(FIRST_QUALITY);
  for (const quality of LOWER_QUALITIES) {
    if (jpeg.size <= MOST_BYTES) {
      break;
    }
    discard?.(jpeg);
    jpeg = await encode(quality);
  }
  return jpeg;
}
