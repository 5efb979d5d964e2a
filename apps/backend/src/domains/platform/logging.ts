import type { Request, Response } from "express";
import type { Params } from "nestjs-pino";
import { pino } from "pino";

/** All that is ever logged of a request. A path that matched no route is the visitor's own text. */
const summarise = (request: Request, response: Response) => ({
  call: request.route ? request.path : "unknown",
  status: response.statusCode,
});

/** JSON lines on stderr, with one for each photo analysed and each question answered. */
export function logging(): Params<Request, Response> {
  return {
    pinoHttp: [
      {
        base: null,
        timestamp: pino.stdTimeFunctions.isoTime,
        formatters: { level: (level) => ({ level }) },
        serializers: { req: () => undefined, res: () => undefined },
        autoLogging: { ignore: (request) => request.method !== "POST" },
        customSuccessObject: (request, response, { responseTime }: { responseTime: number }) => ({
          ...summarise(request, response),
          responseTime,
        }),
        customErrorObject: summarise,
        customErrorMessage: () => "request failed",
      },
      process.stderr,
    ],
  };
}
