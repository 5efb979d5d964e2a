export const strings = {
  appName: "Antique Show Guide",
  offline: "Offline · using the saved guide",
  crash: {
    header: "Sorry",
    title: "This screen stopped working",
    message: "Everything you saved is safe, and the other tabs still work.",
    retry: "Try again",
  },
};
