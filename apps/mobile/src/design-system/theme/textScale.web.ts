const DEFAULT_ROOT_SIZE = 16;

/** Only rem follows the browser's text size. The web renderer takes it, though the types do not. */
export function scalable(size: number): number {
  return `${size / DEFAULT_ROOT_SIZE}rem` as unknown as number;
}

const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_SIZE;

export function useTextScale(): number {
  return scale;
}
