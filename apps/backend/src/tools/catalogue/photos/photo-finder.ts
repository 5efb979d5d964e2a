import { readdir, realpath } from "node:fs/promises";
import { isAbsolute, join, relative, resolve, sep } from "node:path";

import { groupBy } from "@antique-show/shared/guide";

import { InputError, quote } from "../findings.ts";

const SUBFOLDER = "photos";

/** Windows and macOS ignore these differences, so sheets made there must work on Linux too. */
const looseName = (name: string) => name.normalize().toLowerCase().replace(/\s+/g, " ");

function isInside(folder: string, path: string): boolean {
  const route = relative(folder, path);
  return !isAbsolute(route) && route.split(sep)[0] !== "..";
}

/** Finds photos in the sheets' folder or its "photos" folder, and nowhere else. */
export class PhotoFinder {
  private readonly listings = new Map<string, Promise<Map<string, string[]>>>();

  constructor(private readonly folder: string) {}

  async find(name: string): Promise<string> {
    if (/^[a-z][a-z\d+.-]+:/i.test(name)) {
      throw new InputError(`${quote(name)} is a web address. Save the photo beside the sheets.`);
    }
    const outside = new InputError(`${quote(name)} is outside the sheets' folder. Copy it there.`);
    const wanted = resolve(this.folder, name.replaceAll("\\", "/").replace(/^\/(?=photos\/)/, ""));
    if (!isInside(this.folder, wanted)) {
      throw outside;
    }
    const steps = relative(this.folder, wanted).split(sep);
    const found = (await this.follow(steps)) ?? (await this.follow([SUBFOLDER, ...steps]));
    const target = found && (await realpath(found).catch(() => undefined));
    if (!target) {
      throw new InputError(`The photo ${quote(name)} is missing from the sheets' folder.`);
    }
    if (!isInside(await realpath(this.folder), target)) {
      throw outside;
    }
    return target;
  }

  private async follow(steps: string[]): Promise<string | undefined> {
    let path = this.folder;
    for (const step of steps) {
      const alike = (await this.list(path)).get(looseName(step)) ?? [];
      const [match, other] = alike.includes(step) ? [step] : alike;
      if (!match) {
        return undefined;
      }
      if (other) {
        throw new InputError(`${quote(step)} could be ${quote(match)} or ${quote(other)}.`);
      }
      path = join(path, match);
    }
    return path;
  }

  private list(path: string): Promise<Map<string, string[]>> {
    const listing =
      this.listings.get(path) ??
      readdir(path)
        .catch(() => [])
        .then((names) => groupBy(names, looseName));
    this.listings.set(path, listing);
    return listing;
  }
}
