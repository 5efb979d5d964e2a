import { InputError, quote } from "../findings.ts";
import { type Cell, readText } from "./text.ts";

/** Only a region's name will do: "CST" stands for several zones, and has no summer time. */
export function readTimeZone(cell: Cell): string {
  const text = readText(cell);
  const refusal = new InputError(`${quote(text)} is not a time zone such as America/Chicago.`);
  if (!/\/|^UTC$/i.test(text)) {
    throw refusal;
  }
  try {
    const timeZone = text.replace(/ ?\/ ?/g, "/").replaceAll(" ", "_");
    return new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
  } catch {
    throw refusal;
  }
}

export function readCurrency(cell: Cell): string {
  const code = readText(cell).toUpperCase();
  if (!Intl.supportedValuesOf("currency").includes(code)) {
    throw new InputError(`${quote(code)} is not a currency code such as USD.`);
  }
  return code;
}
