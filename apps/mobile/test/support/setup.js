const { notifyManager, timeoutManager } = require("@tanstack/react-query");
const { act, configure } = require("@testing-library/react-native");

// The first render of the whole app is slow on a small machine.
configure({ asyncUtilTimeout: 20_000 });

// The whole app runs on real timers and sockets, so it also updates between a test's steps.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The test renderer has no native views for the bottom sheet to find.
const { warn } = console;
console.warn = (...line) => String(line[0]).includes("scrollable node handle") || warn(...line);

notifyManager.setNotifyFunction((notify) => act(notify));
// The query cache's long timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});
