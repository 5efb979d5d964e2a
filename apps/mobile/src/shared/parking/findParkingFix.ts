import type { Fix } from "@antique-show/shared/geo";
import { isFreshForParking, PARKING_FIX_TIMEOUT_MS } from "@antique-show/shared/parking";

import type { Services } from "@/services/services";

/** A fix taken just now, or null when none comes in time. A last known position never stands in. */
export async function findParkingFix({ location, clock }: Services): Promise<Fix | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeLimit = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), PARKING_FIX_TIMEOUT_MS);
  });
  const fix = await Promise.race([location.currentFix().catch(() => null), timeLimit]);
  clearTimeout(timer);
  return fix && isFreshForParking(fix, clock.now()) ? fix : null;
}
