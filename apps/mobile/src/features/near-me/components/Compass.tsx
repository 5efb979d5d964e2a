import { wrapDegrees } from "@antique-show/shared/geo";
import { createContext, type PropsWithChildren, useEffect, useState } from "react";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";

import { duration } from "@/design-system";
import { useFlag } from "@/services/flags/flag";
import { useServices } from "@/services/services";

/** The phone's heading in degrees, or null when it cannot be trusted. */
export const HeadingContext = createContext<SharedValue<number> | null>(null);

interface CompassProps extends PropsWithChildren {
  enabled: boolean;
}

/** The heading is an animated value, so turning the phone moves the arrows and renders nothing. */
export function Compass({ enabled, children }: CompassProps) {
  const { location, foreground } = useServices();
  const isRunning = useFlag(foreground) && enabled;
  const heading = useSharedValue(0);
  const [isTrusted, setIsTrusted] = useState(false);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    let turned: number | undefined;
    const stop = location.watchHeading((degrees) => {
      setIsTrusted(degrees !== null);
      if (degrees === null) {
        turned = undefined;
      } else if (turned === undefined) {
        turned = degrees;
        heading.set(turned);
      } else {
        // The short way round, or the arrows would spin on crossing north.
        turned += wrapDegrees(degrees - turned + 180) - 180;
        heading.set(withTiming(turned, { duration: duration.fast }));
      }
    });
    return () => {
      stop();
      setIsTrusted(false);
    };
  }, [heading, isRunning, location]);

  return <HeadingContext value={isTrusted ? heading : null}>{children}</HeadingContext>;
}
