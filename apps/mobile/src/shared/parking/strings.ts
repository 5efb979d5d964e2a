export const strings = {
  saveHere: "Save parking here",
  backToCar: "Back to car",
  saved: "Parking saved",
  deleted: "Parking spot deleted",
  car: {
    name: "My car",
    addLabel: "Add label",
    editLabel: "Edit label",
    remove: "Delete parking spot",
    savedAt: (when: string) => `Saved ${when}`,
  },
  replace: {
    title: "Replace your parking spot?",
    message: (label: string) =>
      `${label ? `“${label}”` : "The spot you saved before"} will be replaced by where you are now.`,
    confirm: "Replace",
  },
  vague: {
    title: "Your position is not precise",
    message: (error: string) =>
      `It could be ${error} out. For better accuracy, wait a moment in the open and try again.`,
    approximate:
      "It could be a long way out. Turn on precise location in Settings to find your car.",
    confirm: "Save anyway",
  },
  noFix: {
    title: "Couldn't get your position",
    message: "Nothing was saved. Step into the open and try again.",
    approximate: "Nothing was saved. Turn on precise location in Settings and try again.",
    confirm: "Try again",
  },
  remove: {
    title: "Delete your parking spot?",
    message: "The app will no longer be able to lead you back to your car.",
    confirm: "Delete",
  },
  label: {
    title: "Label your parking spot",
    field: "Label",
    placeholder: "Row 4, by the big oak",
    hint: (length: number, limit: number) => `${length} of ${limit} characters`,
    confirm: "Save label",
  },
};
