import { PATCH_SUBJECT } from "../questions/outfit.ts";
import { type Ask, shareOf } from "../questions/question.ts";
import { GRID, SIDE } from "../siglip/checkpoint.ts";
import { meanDirection, type Vector } from "../siglip/vectors.ts";
import { type Shade, shadeOf } from "./shades.ts";

const PATCH_SIDE = SIDE / GRID;
/** Pixels are averaged in small squares, which evens out noise and JPEG blocks. */
const SPOT_SIDE = 4;
const SPOTS_ACROSS = PATCH_SIDE / SPOT_SIDE;
/** In patches. The outfit is near the middle, and passers-by are not. */
const FOCUS = { across: 3, down: 7 };
/** How many patches one at the top or side counts for. The bottom edge often cuts through clothes. */
const BACKDROP_WEIGHT = 5;

/** One square of an outfit photo: its pixels, and what the model makes of it. */
export interface Patch {
  column: number;
  row: number;
  vector: Vector;
  spots: Shade[];
  typical: Shade;
  /** The model's belief that it shows clothes. */
  clothes: number;
  /** 1 in the middle of the photo, and less further out. */
  focus: number;
  onEdge: boolean;
  /** Its say in whether a shade belongs to the clothes. */
  weight: number;
}

function spotAt(pixels: Uint8Array, left: number, top: number): Shade {
  const mean = (channel: number) => {
    let total = 0;
    for (let y = top; y < top + SPOT_SIDE; y++) {
      for (let x = left; x < left + SPOT_SIDE; x++) {
        total += pixels[(y * SIDE + x) * 3 + channel] ?? 0;
      }
    }
    return total / SPOT_SIDE ** 2;
  };
  return shadeOf(mean(0), mean(1), mean(2));
}

export function readPatch(ask: Ask, pixels: Uint8Array, vector: Vector, index: number): Patch {
  const column = index % GRID;
  const row = Math.floor(index / GRID);
  const spots = Array.from({ length: SPOTS_ACROSS ** 2 }, (_, spot) =>
    spotAt(
      pixels,
      column * PATCH_SIDE + (spot % SPOTS_ACROSS) * SPOT_SIDE,
      row * PATCH_SIDE + Math.floor(spot / SPOTS_ACROSS) * SPOT_SIDE
    )
  );
  const median = (axis: 0 | 1 | 2) =>
    spots.map((spot) => spot[axis]).sort((a, b) => a - b)[spots.length / 2] ?? 0;
  const onBackdrop = row < GRID - 1 && (row === 0 || column === 0 || column === GRID - 1);
  const middle = (GRID - 1) / 2;
  const offCentre = Math.hypot((column - middle) / FOCUS.across, (row - middle) / FOCUS.down);
  return {
    column,
    row,
    vector,
    spots,
    typical: [median(0), median(1), median(2)],
    clothes: shareOf(ask(PATCH_SUBJECT, vector), "clothes"),
    focus: Math.exp(-(offCentre ** 2) / 2),
    onEdge: onBackdrop || row === GRID - 1,
    weight: onBackdrop ? BACKDROP_WEIGHT : 1,
  };
}

/** The whole photo's vector leans on the scenery and shifts with JPEG noise; the clothes' steadies it. */
export function outfitVector(embedding: Vector, patches: readonly Patch[]): Vector {
  const worn = meanDirection(
    patches.map(({ vector }) => vector),
    patches.map(({ clothes, focus }) => clothes * focus)
  );
  return meanDirection([embedding, worn]);
}
