import type { Fix } from "@antique-show/shared/geo";

export type FixesTask = (fixes: Fix[]) => Promise<void>;

/** The device's position while the app is out of sight. */
export interface BackgroundLocation {
  /** False in a browser, where nothing runs once the page is hidden. */
  isAvailable: boolean;
  /** Whether location is allowed "always". Never prompts and never rejects. */
  isAllowed: () => Promise<boolean>;
  /** Ask only once location is allowed in the foreground. Never rejects. */
  requestAccess: () => Promise<boolean>;
  /** Names the work to do for each batch of fixes. Call it while the bundle first runs. */
  defineTask: (task: FixesTask) => void;
  /** Needs the app in front. Android shows `notice` for as long as the task runs. */
  start: (notice: { title: string; body: string }) => Promise<void>;
  /** Does nothing when the task is not running. Never rejects. */
  stop: () => Promise<void>;
}
