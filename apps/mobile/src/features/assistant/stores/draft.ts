import { create } from "zustand";

/** The typed text, which outlives the screen until its question has been answered. */
export const useDraft = create(() => ({ text: "" }));

export const setDraft = (text: string) => useDraft.setState({ text });
