import { counted } from "@antique-show/shared/words";

export const strings = {
  allow: "Allow location",
  openSettings: "Open Settings",
  turnOn: "Turn on location",
  turnOnPrecise: "Turn on precise location",
  tryAgain: "Try again",
  notAsked: {
    title: "See what's around you",
    message:
      "Your location puts the closest vendors first and leads you back to your car. " +
      "It works with no signal and never leaves this device.",
  },
  denied: {
    title: "Location is needed for this",
    message:
      "Allow location to see the closest vendors and find your car. " +
      "Your position never leaves this device.",
  },
  blocked: {
    title: "Location is blocked for this app",
    message: "Allow location in Settings, then come back. The app carries on by itself.",
  },
  servicesOff: {
    title: "Location is switched off",
    message: "Turn on location in your device's settings. GPS works with no signal.",
  },
  approximate: {
    title: "Your location is only approximate",
    message: "That can be a mile out. Turn on precise location to tell one booth from the next.",
  },
  waiting: {
    title: "Finding your position…",
    message: "It is quickest outside, away from metal roofs.",
  },
  error: {
    title: "Can't find your position",
    message: "Step outside if you can. The app keeps trying.",
  },
  leg: {
    here: "Right here",
    atStart: "At start",
    within: (error: string) => `< ${error}`,
    spokenWithin: (error: string) => `within ${error}`,
    roughly: (distance: string) => `~${distance}`,
    spokenRoughly: (distance: string) => `about ${distance}`,
    minutes: (minutes: number) => `${minutes} min`,
    hours: (hours: number) => `${hours} h`,
    spokenMinutes: (minutes: number) => `${counted(minutes, "minute")} on foot`,
    spokenHours: (hours: number) => `${hours} hours on foot`,
  },
};
