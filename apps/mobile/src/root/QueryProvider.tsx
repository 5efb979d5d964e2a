import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from "@tanstack/react-query";
import { type PropsWithChildren, useEffect, useState } from "react";

import type { Flag } from "@/services/flags/flag";
import { useServices } from "@/services/services";

// Offline, a call fails and says so, where the default would wait unseen for a connection.
const defaults = { networkMode: "always", retry: false } as const;

const follow = (flag: Flag) => (report: (value: boolean) => void) => {
  report(flag.getState());
  return flag.subscribe(report);
};

export function QueryProvider({ children }: PropsWithChildren) {
  const { online, foreground } = useServices();
  const [client] = useState(
    () => new QueryClient({ defaultOptions: { queries: defaults, mutations: defaults } })
  );
  useEffect(() => {
    onlineManager.setEventListener(follow(online));
    focusManager.setEventListener(follow(foreground));
  }, [online, foreground]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
