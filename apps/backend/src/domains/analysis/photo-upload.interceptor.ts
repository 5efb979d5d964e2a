import { finished } from "node:stream/promises";
import { setImmediate } from "node:timers/promises";

import {
  BadRequestException,
  type CallHandler,
  type ExecutionContext,
  HttpException,
  Injectable,
  type NestInterceptor,
  PayloadTooLargeException,
} from "@nestjs/common";
import { FileInterceptor } from "@nestjs/platform-express";
import type { Request, Response } from "express";
import type { Observable } from "rxjs";

import { BusyException } from "../../common/busy.exception.ts";

export const MAX_MEGABYTES = 10;

const MEGABYTE = 1024 * 1024;
const MAX_BYTES = MAX_MEGABYTES * MEGABYTE;
/** For all the uploads in memory. Large ones get half, so they never crowd out the app's own. */
const BUDGET_BYTES = 128 * MEGABYTE;
const SMALL_BYTES = MEGABYTE;

const FormReader = FileInterceptor("photo", {
  limits: { fileSize: MAX_BYTES, files: 1, fields: 10, fieldSize: 1024 },
});

function explain(error: unknown): HttpException {
  if (error instanceof PayloadTooLargeException) {
    return new PayloadTooLargeException(`The photo is over the limit of ${MAX_MEGABYTES} MB.`);
  }
  const cause = error instanceof Error ? error.message : "Unreadable form";
  return new BadRequestException(
    `${cause}. Send a multipart form with one file, "photo", and one field, "mode".`
  );
}

/** Reads the form into memory, never to disk, while there is room for it. */
@Injectable()
export class PhotoUploadInterceptor implements NestInterceptor {
  private readonly formReader = new FormReader();
  private heldBytes = 0;
  private lastTurn = Promise.resolve();

  async intercept(context: ExecutionContext, next: CallHandler): Promise<Observable<unknown>> {
    // One upload starts in each turn of the event loop, so that a burst cannot hold up other calls.
    await (this.lastTurn = this.lastTurn.then(() => setImmediate()));
    const request = context.switchToHttp().getRequest<Request>();
    const response = context.switchToHttp().getResponse<Response>();
    const bytes = Math.min(Number(request.headers["content-length"] ?? MAX_BYTES), MAX_BYTES);
    const budget = bytes <= SMALL_BYTES ? BUDGET_BYTES : BUDGET_BYTES / 2;
    if (this.heldBytes + bytes > budget || response.closed) {
      // A client that is answered in mid-upload may see a broken connection instead.
      await finished(request.resume());
      throw new BusyException("The server is busy. Try again shortly.");
    }
    this.heldBytes += bytes;
    response.once("close", () => (this.heldBytes -= bytes));
    try {
      return await this.formReader.intercept(context, next);
    } catch (error) {
      throw explain(error);
    }
  }
}
