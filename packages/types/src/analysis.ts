import { z } from "zod";

export const PHOTO_MODES = ["visual", "room", "style"] as const;

const words = z.array(z.string());

export const photoModeSchema = z.enum(PHOTO_MODES);

/** Free words on the wire; `readTags` puts them into the vocabulary. */
export const styleTagsSchema = z.object({
  style: words,
  colours: words,
  materials: words,
  categories: words,
});

/** The four top-level lists are what to look for. */
export const analysisSchema = styleTagsSchema.extend({
  seen: styleTagsSchema.optional().describe("What the photo shows, most likely first"),
  advice: words
    .optional()
    .describe('Measured doubts about the photo: "no-outfit", "dark" or "blurred"'),
});

export type PhotoMode = z.infer<typeof photoModeSchema>;
export type PhotoAdvice = "no-outfit" | "dark" | "blurred";
export type StyleTags = z.infer<typeof styleTagsSchema>;
export type Analysis = z.infer<typeof analysisSchema>;
