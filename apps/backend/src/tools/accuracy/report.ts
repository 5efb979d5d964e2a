import type { Guide } from "@antique-show/shared/guide";
import type { PhotoMode, Tags } from "@antique-show/types";

import type { Answers } from "./analyse-folder.ts";
import { isRight, MEASURES, shareRight } from "./measures.ts";
import { findsRelevantPieces } from "./relevance.ts";

const line = (name: string, ...cells: string[]) =>
  `  ${name.padEnd(62)}${cells.map((cell) => cell.padStart(13)).join("")}`;

const percent = (share?: number) => (share === undefined ? "" : `${(share * 100).toFixed(1)} %`);

/** A table of each measure that the labels allow. Stock gets the better of its wordings. */
export function measureLines(mode: PhotoMode, all: readonly Answers[]): string[] {
  const rows = MEASURES[mode].flatMap((measure) => {
    const labelled = all.filter(({ photo }) => photo[measure.label].length > 0);
    const score = (pick: (answers: Answers) => Partial<Tags> | undefined) =>
      shareRight(labelled.map((answers) => isRight(measure, answers.photo, pick(answers) ?? {})));
    const stock = labelled[0]?.stock.map((_, at) => score(({ stock }) => stock[at]) ?? 0);
    if (!stock) {
      return [];
    }
    const shares = [score((one) => one.centreCrop), Math.max(...stock), score((one) => one.ours)];
    return line(measure.name, String(labelled.length), ...shares.map(percent));
  });
  return [line("", "Photos", "Centre crop", "Stock", "Ours"), ...rows];
}

export function relevanceLine(showName: string, guide: Guide, all: readonly Answers[]): string {
  const share = shareRight(all.map(({ photo, ours }) => findsRelevantPieces(guide, photo, ours)));
  const name = `8 of the top 10 share a style or colour: ${showName}`;
  return line(name, String(all.length), "", "", percent(share));
}
