const NUMBER_WIDTH = 8;
const AFTER_EVERY_BOOTH = "\uffff";

/** Text that sorts as booths are walked: A2 before A10, "a-3" as "A3", and no booth last. */
function boothSortKey(booth: string | null): string {
  const key = (booth ?? "")
    .toLowerCase()
    .replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, "0"))
    .replace(/[\s#./_-]/g, "");
  return key || AFTER_EVERY_BOOTH;
}

export function compareBooths(first: string | null, second: string | null): number {
  const [a, b] = [boothSortKey(first), boothSortKey(second)];
  return Number(a > b) - Number(a < b);
}
