import { createDatabase } from "./database";

/** The one connection that the screens and the background task share. */
export const deviceDatabase = createDatabase("antique-show.db");
