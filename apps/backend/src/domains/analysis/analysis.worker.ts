import { workerData } from "node:worker_threads";

import { serveCalls } from "../../common/models/serve-calls.ts";
import { openPhotoReader } from "./reading/photo-reader.ts";

serveCalls(await openPhotoReader(String(workerData)));
