const NAMES_SHOWN = 3;

export const strings = {
  toggle: "Proximity alerts",
  within: (radius: string) => `Get an alert within ${radius} of a vendor you saved.`,
  whilePageIsOpen: "In a browser, alerts work only while this page is open.",
  outsideShowDates:
    "For now, alerts work only while the app is open. " +
    "Open it once during the show and they carry on in your pocket.",
  always: {
    title: "Allow location all the time",
    message:
      "To alert you near a saved vendor, the guide uses your location even when it is closed or " +
      "not in use. Your position never leaves this phone.",
    confirmLabel: "Continue",
    cancelLabel: "Not now",
  },
  obstacles: {
    notifications: "Alerts are off because notifications are not allowed.",
    servicesOff: "Alerts are off because location is switched off on this device.",
    location:
      "Alerts are off because location is not allowed. " +
      "Switch them on again to be asked, or allow it in Settings.",
    precise: "Alerts are off because your location is only approximate. Turn on precise location.",
    always:
      "Alerts are off because they need location while the app is closed. " +
      "In Settings, set Location to “Always” or “Allow all the time”.",
    failed: "Alerts are off because this phone couldn't start following your location.",
  },
  openSettings: "Open Settings",
  dismiss: "Dismiss",
  resumed: "Proximity alerts are on",
  tracking: {
    title: "Watching for your saved vendors",
    body: "Turn alerts off in Saved when you leave the show.",
  },
  one: {
    title: (name: string) => `${name} is nearby`,
    body: (distance: string, place: string) => `About ${distance} away · ${place}`,
  },
  several: {
    title: (count: number) => `${count} saved vendors are nearby`,
    body: (names: string[]) =>
      names.slice(0, NAMES_SHOWN).join(", ") +
      (names.length > NAMES_SHOWN ? ` and ${names.length - NAMES_SHOWN} more` : ""),
  },
  view: "View",
};
