import { workerData } from "node:worker_threads";

import { serveCalls } from "../../common/models/serve-calls.ts";
import { openListener } from "./meaning/listener.ts";

serveCalls(await openListener(String(workerData)));
