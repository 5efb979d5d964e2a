import {
  type Analysis,
  analysisSchema,
  type Answer,
  answerSchema,
  type Catalogue,
  catalogueSchema,
  type PhotoMode,
  type Question,
} from "@antique-show/types";
import axios, { type AxiosRequestConfig, type AxiosResponse, HttpStatusCode } from "axios";

import { photoPart } from "./photoPart";

const CATALOGUE_DEADLINE_MS = 10_000;
const AI_DEADLINE_MS = 30_000;

/** The backend's three calls. Each rejects on a timeout, a refusal or a reply that is not valid. */
export interface Api {
  /** Resolves to undefined when `since` is still the current version. */
  catalogue: (since?: number) => Promise<Catalogue | undefined>;
  analyse: (photo: { uri: string }, mode: PhotoMode, signal?: AbortSignal) => Promise<Analysis>;
  ask: (question: Question, signal?: AbortSignal) => Promise<Answer>;
  /** Undefined for a picture that is not on the backend, so that no other host sees the visitor. */
  pictureUrl: (photoUrl: string) => string | undefined;
}

export function createApi(address: string): Api {
  const baseURL = address.replace(/\/+$/, "");
  const client = axios.create({ baseURL });

  // axios's own timeout is an idle timer on iOS, which a trickling reply never trips.
  async function send(
    request: AxiosRequestConfig,
    deadlineMs: number,
    signal?: AbortSignal
  ): Promise<AxiosResponse<unknown>> {
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = setTimeout(abort, deadlineMs);
    signal?.addEventListener("abort", abort);
    if (signal?.aborted) {
      abort();
    }
    try {
      return await client.request({ ...request, signal: controller.signal });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener("abort", abort);
    }
  }

  const post = async (url: string, data: unknown, signal?: AbortSignal) =>
    (await send({ method: "post", url, data }, AI_DEADLINE_MS, signal)).data;

  return {
    async catalogue(since) {
      const reply = await send({ url: "/catalogue", params: { since } }, CATALOGUE_DEADLINE_MS);
      const unchanged: number = HttpStatusCode.NoContent;
      return reply.status === unchanged ? undefined : catalogueSchema.parse(reply.data);
    },
    async analyse(photo, mode, signal) {
      const form = new FormData();
      form.append("mode", mode);
      form.append("photo", await photoPart(photo.uri));
      return analysisSchema.parse(await post("/analyse", form, signal));
    },
    async ask(question, signal) {
      return answerSchema.parse(await post("/assistant", question, signal));
    },
    pictureUrl(photoUrl) {
      const url = photoUrl.startsWith("/") ? baseURL + photoUrl : photoUrl;
      return url.startsWith(`${baseURL}/`) ? url : undefined;
    },
  };
}
