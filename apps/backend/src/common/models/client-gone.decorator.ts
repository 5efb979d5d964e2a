import { createParamDecorator } from "@nestjs/common";
import type { Response } from "express";

/** Injects an `AbortSignal` that aborts once nobody waits for the reply. */
export const ClientGone = createParamDecorator((_: unknown, context) => {
  const response = context.switchToHttp().getResponse<Response>();
  const gone = new AbortController();
  if (response.closed) {
    gone.abort();
  }
  response.once("close", () => gone.abort());
  return gone.signal;
});
