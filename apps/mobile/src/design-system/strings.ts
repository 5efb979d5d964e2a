export const strings = { back: "Back", cancel: "Cancel", close: "Close" };
