import type { Request, Response } from "express";
import type { Params } from "nestjs-pino";
import { pino } from "pino";

/** These only list the modules and routes as they load. */
const FRAMEWORK = new Set<unknown>([
  "InstanceLoader",
  "NestApplication",
  "NestFactory",
  "RouterExplorer",
  "RoutesResolver",
]);

/** All that is ever logged of a request. The route's pattern, as a path is the visitor's own text. */
const summarise = (request: Request, response: Response) => ({
  call: (request.route as { path: string } | undefined)?.path,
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
        hooks: {
          logMethod(entry, write) {
            const [fields] = entry;
            if (!(
              fields instanceof Object &&
              "context" in fields &&
              FRAMEWORK.has(fields.context)
            )) {
              write.apply(this, entry);
            }
          },
        },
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
