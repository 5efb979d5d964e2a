import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  InternalServerErrorException,
  Logger,
} from "@nestjs/common";
import type { Response } from "express";

import { BusyException } from "./busy.exception.ts";

/** An error's own message may quote what a visitor sent, so only its kind and place are kept. */
function describeFault(error: unknown): object {
  if (!(error instanceof Error)) {
    return { kind: typeof error };
  }
  const afterMessage = error.stack?.split(error.message || error.name).at(-1) ?? "";
  return {
    kind: error.name,
    code: "code" in error ? error.code : undefined,
    frames: afterMessage.match(/(?<=^\s+at ).*/gm),
  };
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    // A client that has gone is no fault of ours, and there is nobody to answer.
    if (response.destroyed || response.req.socket.destroyed) {
      return;
    }
    const exception = error instanceof HttpException ? error : this.unexpected(error);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (exception instanceof BusyException) {
      response.set("Retry-After", String(exception.retryAfterSeconds));
    }
    const statusCode = exception.getStatus();
    response
      .status(statusCode)
      .set("Cache-Control", "no-store")
      .type("json")
      .json({ statusCode, message: exception.message });
  }

  private unexpected(error: unknown): HttpException {
    this.logger.error({ msg: "A request failed unexpectedly", fault: describeFault(error) });
    return new InternalServerErrorException("Something went wrong on the server.");
  }
}
