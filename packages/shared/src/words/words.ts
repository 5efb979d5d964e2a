const numbers = new Intl.NumberFormat("en-US");

/** "1 piece" or "1,200 pieces". Hermes has no plural rules. */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${numbers.format(count)} ${count === 1 ? one : many}`;
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** A tag as it is written in a sentence. */
function spoken(tag: string): string {
  return tag.replace(/^art-/, "art ").replace(/^(?:victorian|french|asian)$/, capitalised);
}

/** A tag standing alone: "art-deco" becomes "Art deco". */
export function tagLabel(tag: string): string {
  return capitalised(spoken(tag));
}

/** Tags in a sentence: "red, navy and gold". Hermes has no list format. */
export function listOf(tags: readonly string[]): string {
  return tags
    .map(spoken)
    .join(", ")
    .replace(/, (?=[^,]*$)/, " and ");
}
