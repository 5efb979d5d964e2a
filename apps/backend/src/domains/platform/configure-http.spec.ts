import { aCatalogue } from "@antique-show/testing";
import { questionSchema } from "@antique-show/types";
import { Body, Controller, Logger, Module, Post } from "@nestjs/common";
import { afterEach, expect, test, vi } from "vitest";

import { startApp, type TestApp } from "../../../test/support/start-app.ts";
import { AiCall } from "../../common/ai-call.decorator.ts";

@Controller()
class EchoController {
  @Post("echo")
  @AiCall()
  echo(@Body({ schema: questionSchema }) { message }: { message: string }) {
    if (message.startsWith("fail")) {
      throw new RangeError(`Cannot answer ${message}`);
    }
    return { message };
  }
}

@Module({ controllers: [EchoController] })
class EchoModule {} // eslint-disable-line @typescript-eslint/no-extraneous-class

let backend: TestApp;
async function start(env = {}) {
  backend = await startApp({ modules: [EchoModule], catalogue: aCatalogue(), env });
}
afterEach(() => backend.close());

const ask = (message: unknown) => backend.http.post("/echo").send({ message });
const askFrom = (address: string) => ask("hello").set("X-Forwarded-For", address);
const policy = async () => (await backend.http.get("/")).headers["content-security-policy"];

test("names the field at fault in one message", async () => {
  await start();
  const { body } = await ask(5).expect(400);
  expect(body.message).toBe("message: Invalid input: expected string, received number");
});

test.each([
  ["application/json", "{", 400, /JSON/],
  ["application/json", JSON.stringify({ message: "x".repeat(600_000) }), 413, /too large/],
  ["application/json; charset=klingon", "{}", 415, /charset/],
  ["text/plain", "hello", 400, /^body: /],
])("refuses an unreadable %s body (%#)", async (type, text, status, cause) => {
  await start();
  const { body } = await backend.http.post("/echo").type(type).send(text).expect(status);
  expect(body.message).toMatch(cause);
});

test("keeps a visitor's words out of the reply and the log when a call crashes", async () => {
  await start();
  const logged = vi.spyOn(Logger.prototype, "error");
  const { text } = await ask("fail\n    at my secret").expect(500);
  const log = JSON.stringify(logged.mock.calls);
  expect(log).toMatch(/RangeError.*EchoController\.echo/);
  expect(text + log).not.toContain("secret");
});

test("limits an address, whatever it claims to be, and leaves the catalogue open", async () => {
  await start({ AI_RATE_PER_MINUTE: "2" });
  await askFrom("192.0.2.1").expect(200);
  await askFrom("192.0.2.2").expect(200);
  const { headers, body } = await askFrom("192.0.2.3").expect(429);
  expect(Number(headers["retry-after"])).toBeGreaterThan(0);
  expect(body.message).toMatch(/^Too many requests/);
  await backend.http.get("/catalogue").expect(200);
});

test("lets a web build on another origin call it and read Retry-After", async () => {
  await start();
  await backend.http
    .options("/echo")
    .set({ Origin: "http://localhost:8081", "Access-Control-Request-Method": "POST" })
    .expect("Access-Control-Allow-Origin", "*")
    .expect("Access-Control-Expose-Headers", "Retry-After");
});

test("lets the web app call no other host, and works over plain http", async () => {
  await start();
  expect(await policy()).toContain("connect-src 'self' blob: data:");
  expect(await policy()).not.toMatch(/http|upgrade-insecure/);
});

test("lets the web app reach the operator's own map style", async () => {
  await start({ EXPO_PUBLIC_MAP_STYLE_URL: "http://maps.example:8080/style.json?key=1" });
  expect(await policy()).toMatch(/connect-src [^;]* http:\/\/maps\.example:8080 https:/);
});

test("documents its calls", async () => {
  await start();
  const { body } = await backend.http.get("/docs-json").expect(200);
  expect(body.paths["/catalogue"].get.parameters).toMatchObject([{ name: "since", in: "query" }]);
  expect(Object.keys(body.paths["/echo"].post.responses)).toEqual(["400", "429", "503"]);
});
