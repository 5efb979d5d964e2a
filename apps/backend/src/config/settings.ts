import { resolve } from "node:path";

import envPaths from "env-paths";
import { z } from "zod";

export class SettingsError extends Error {}

const userFolders = envPaths("antique-show-guide", { suffix: "" });

function wholeNumber(min: number, max = Infinity) {
  const error = `must be a whole number ${max < Infinity ? `from ${min} to ${max}` : `of ${min} or more`}`;
  return z
    .string()
    .regex(/^\d+$/, error)
    .transform(Number)
    .pipe(z.number().min(min, error).max(max, error));
}

const webAddress = z.url({ protocol: /^https?$/, error: "must be an http or https address" });

const variablesSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(3001),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default(userFolders.data),
  MODELS_DIR: z.string().default(resolve(userFolders.cache, "models")),
  AI_RATE_PER_MINUTE: wholeNumber(1).default(600),
  PROXY_HOPS: wholeNumber(0, 10).default(0),
  EXPO_PUBLIC_API_URL: webAddress.optional(),
  EXPO_PUBLIC_MAP_STYLE_URL: webAddress.optional(),
});

export class Settings {
  readonly port: number;
  readonly host: string;
  readonly dataDir: string;
  readonly modelsDir: string;
  readonly aiRatePerMinute: number;
  readonly proxyHops: number;
  /** The other hosts that the web build was made to call, if any. */
  readonly webApiUrl: string | undefined;
  readonly webMapStyleUrl: string | undefined;

  constructor(variables: z.infer<typeof variablesSchema>) {
    this.port = variables.PORT;
    this.host = variables.HOST;
    this.dataDir = resolve(variables.DATA_DIR);
    this.modelsDir = resolve(variables.MODELS_DIR);
    this.aiRatePerMinute = variables.AI_RATE_PER_MINUTE;
    this.proxyHops = variables.PROXY_HOPS;
    this.webApiUrl = variables.EXPO_PUBLIC_API_URL;
    this.webMapStyleUrl = variables.EXPO_PUBLIC_MAP_STYLE_URL;
  }
}

/** A blank variable counts as unset. Throws a `SettingsError` that lists every bad one. */
export function loadSettings(env = process.env): Settings {
  const given = Object.entries(env)
    .map(([name, value = ""]) => [name, value.trim()])
    .filter(([, value]) => value !== "");
  const { data, error } = variablesSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const lines = error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `${name} ${message}, but it is ${JSON.stringify(env[name])}.`;
    });
    throw new SettingsError(lines.join("\n"));
  }
  return new Settings(data);
}
