import { existsSync } from "node:fs";
import { readdir, readFile } from "node:fs/promises";
import { extname, join, relative, sep } from "node:path";

import { Inject, Injectable, Logger, type OnModuleInit } from "@nestjs/common";

import { CompressedBody } from "../../common/compressed-body.ts";

export const WEB_BUILD_DIR = Symbol("WEB_BUILD_DIR");

/** The web build, held in memory: no request reaches the disk, and a rebuild never mixes in. */
@Injectable()
export class WebAppService implements OnModuleInit {
  private readonly files = new Map<string, CompressedBody>();

  constructor(@Inject(WEB_BUILD_DIR) private readonly folder: string) {}

  fileAt(urlPath: string): CompressedBody | undefined {
    return this.files.get(urlPath);
  }

  async onModuleInit(): Promise<void> {
    if (!existsSync(this.folder)) {
      new Logger(WebAppService.name).warn(`No web build in ${this.folder}: serving the API only`);
      return;
    }
    for (const entry of await readdir(this.folder, { recursive: true, withFileTypes: true })) {
      if (entry.isFile()) {
        const path = join(entry.parentPath, entry.name);
        const body = new CompressedBody(await readFile(path), extname(path) || "bin");
        this.files.set(`/${relative(this.folder, path).replaceAll(sep, "/")}`, body);
      }
    }
  }
}
