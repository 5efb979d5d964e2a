import type { Style } from "@antique-show/types";

import type { Question } from "./question.ts";

export type RoomKind =
  "living" | "dining" | "bedroom" | "kitchen" | "bathroom" | "study" | "hall" | "porch";

export const ROOM_KIND: Question<RoomKind> = {
  wordings: ["a photo of {}"],
  looks: {
    living: ["a living room"],
    dining: ["a dining room"],
    bedroom: ["a bedroom"],
    kitchen: ["a kitchen"],
    bathroom: ["a bathroom"],
    study: ["a home office"],
    hall: ["a hallway"],
    porch: ["a porch", "a garden patio"],
  },
};

export const ROOM_STYLE: Question<Style> = {
  wordings: ["a photo of a {} interior", "a room in {} style"],
  looks: {
    farmhouse: ["farmhouse", "country cottage"],
    rustic: ["rustic", "log cabin"],
    industrial: ["industrial", "brick and concrete loft", "warehouse"],
    "mid-century": ["mid-century modern", "1960s teak and walnut furniture"],
    "art-deco": ["art deco"],
    "art-nouveau": ["art nouveau"],
    victorian: ["victorian"],
    french: ["french provincial", "rococo"],
    classic: ["traditional", "classic", "traditional elegant wood furniture", "neoclassical"],
    coastal: ["coastal", "beach house"],
    bohemian: ["bohemian"],
    western: ["southwestern ranch"],
    minimalist: ["minimalist", "scandinavian"],
    glam: ["hollywood glam"],
    retro: ["retro", "pop art"],
    asian: ["japanese", "chinese"],
  },
};
