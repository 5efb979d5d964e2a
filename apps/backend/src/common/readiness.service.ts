import { Injectable } from "@nestjs/common";

export type PartState = { state: "loading" | "ready" } | { state: "failed"; cause: string };

/** Each domain reports here on what it needs before it can answer. */
@Injectable()
export class Readiness {
  private readonly states = new Map<string, PartState>();

  get parts(): ReadonlyMap<string, PartState> {
    return this.states;
  }

  loading(part: string): void {
    this.states.set(part, { state: "loading" });
  }

  ready(part: string): void {
    this.states.set(part, { state: "ready" });
  }

  /** Anyone can read `cause`, so keep paths and other details for the log. */
  failed(part: string, cause: string): void {
    this.states.set(part, { state: "failed", cause });
  }
}
