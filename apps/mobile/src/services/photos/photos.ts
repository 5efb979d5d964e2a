import type { PhotoMode } from "@antique-show/types";

export type PhotoSource = "camera" | "library";

/** A temporary copy of a picture. Whoever holds it passes it on to `prepare` or `discard`. */
export interface Photo {
  uri: string;
}

export interface PhotoService {
  /** Opens the system's picker. In a browser, call it straight from the tap. */
  pick: (source: PhotoSource, mode: PhotoMode) => Promise<Photo | "cancelled" | "denied">;
  /**
   * Makes the upright JPEG to upload, with no metadata, and deletes `picked`.
   * Rejects when the file is no picture that the device can read.
   */
  prepare: (picked: Photo) => Promise<Photo>;
  discard: (photo: Photo) => void;
  /**
   * For start-up. Gives the photo that was being picked when Android ended the app, once,
   * and deletes every other copy that the last run left behind.
   */
  recover: () => Promise<{ picked: Photo; mode: PhotoMode } | undefined>;
}
