import { ServiceUnavailableException } from "@nestjs/common";

/** A 503 that tells the caller when to try again. */
export class BusyException extends ServiceUnavailableException {
  constructor(
    message: string,
    readonly retryAfterSeconds = 5
  ) {
    super(message);
  }
}
