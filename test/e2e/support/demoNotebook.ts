import { generateNotebook } from "../../../dev/notebooks/generateNotebook";
import { TEST_WALL_CLOCK } from "../../support/clock";

/** The records, ids included, that `app.open({ notebook: "demo" })` stores. */
export const DEMO = generateNotebook("demo", TEST_WALL_CLOCK);
