import { z } from "zod";

export const MAX_MESSAGE_LENGTH = 500;
export const MAX_TURN_LENGTH = 4000;
export const MAX_TURNS = 20;

export const turnSchema = z.object({
  role: z.enum(["user", "assistant"]),
  text: z.string().max(MAX_TURN_LENGTH),
});

export const questionSchema = z.object({
  message: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH),
  turns: z.array(turnSchema).max(MAX_TURNS).default([]),
});

export const answerSchema = z.object({ text: z.string(), citedIds: z.array(z.string()) });

export type Turn = z.infer<typeof turnSchema>;
export type Question = z.infer<typeof questionSchema>;
export type Answer = z.infer<typeof answerSchema>;
