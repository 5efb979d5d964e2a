import { createHash } from "node:crypto";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";

import type { Request, Response } from "express";

/** Best first. */
const ENCODINGS = ["br", "gzip"] as const;
type Encoding = (typeof ENCODINGS)[number];

const ENCODERS: Record<Encoding, (bytes: Buffer) => Promise<Buffer>> = {
  // The top two levels would take tens of seconds on a large show.
  br: (bytes) =>
    promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  gzip: (bytes) => promisify(gzip)(bytes, { level: constants.Z_BEST_COMPRESSION }),
};

/** A reply that many people ask for: each encoding is made once, off the event loop. */
export class CompressedBody {
  private readonly encoded: Partial<Record<Encoding, Promise<Buffer>>> = {};
  private readonly etag: string;

  /** @param type A file extension, such as "json". */
  constructor(
    private readonly bytes: Buffer,
    private readonly type: string
  ) {
    this.etag = `W/"${createHash("sha1").update(bytes).digest("base64url")}"`;
  }

  /** Compresses ahead of the first request. */
  async prepare(): Promise<void> {
    for (const encoding of ENCODINGS) {
      await this.encode(encoding);
    }
  }

  async send(request: Request, response: Response, cacheControl: string): Promise<void> {
    const encoding = ENCODINGS.find((name) => request.acceptsEncodings(name));
    const body = encoding ? await this.encode(encoding) : this.bytes;
    if (encoding) {
      response.set("Content-Encoding", encoding);
    }
    response
      .set({ "Cache-Control": cacheControl, ETag: this.etag })
      .vary("Accept-Encoding")
      .type(this.type)
      .send(body);
  }

  private encode(encoding: Encoding): Promise<Buffer> {
    return (this.encoded[encoding] ??= ENCODERS[encoding](this.bytes));
  }
}
