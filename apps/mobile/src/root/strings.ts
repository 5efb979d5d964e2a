export const strings = {
  retry: "Retry",
  downloading: "Loading the show guide",
  noCatalogue: {
    title: "Connect once to load the show guide",
    message: "After that, the map, Near Me and your lists all work without a signal.",
  },
  openElsewhere: {
    title: "The guide is open in another tab",
    message: "Close that tab, then try again here.",
  },
  insecure: {
    title: "Open this page over https",
    message: "A browser stores your lists and gives your position only on https or localhost.",
  },
  launchFailed: {
    title: "The guide couldn't open",
    message: "Nothing you saved has been removed. Check that this device has free space.",
  },
};
