import { applyDecorators, HttpCode, HttpStatus, UseGuards } from "@nestjs/common";
import {
  ApiBadRequestResponse,
  ApiServiceUnavailableResponse,
  ApiTooManyRequestsResponse,
} from "@nestjs/swagger";
import { ThrottlerGuard } from "@nestjs/throttler";

/** Marks a POST that runs a model: it answers 200, and each address has a limit per minute. */
export const AiCall = (): MethodDecorator =>
  applyDecorators(
    HttpCode(HttpStatus.OK),
    UseGuards(ThrottlerGuard),
    ApiBadRequestResponse({ description: "Bad input; `message` names the cause" }),
    ApiTooManyRequestsResponse({ description: "Over the limit for one address; see Retry-After" }),
    ApiServiceUnavailableResponse({ description: "Busy or still loading; see Retry-After" })
  );
