import { afterAll, beforeAll, describe } from "vitest";
import { startStandInApi } from "../../../dev/standInApi/startStandInApi";
import { startTestServer, type TestApi } from "../support/testServer";

const IMPLEMENTATIONS: [string, () => Promise<TestApi>][] = [
  ["the server", startTestServer],
  ["the stand-in API", startStandInApi],
];

/** Runs the tests against each implementation. `api` is filled in before the first test. */
export function describeContract(defineTests: (api: TestApi) => void): void {
  describe.each(IMPLEMENTATIONS)("%s", (_name, startApi) => {
    const api = {} as TestApi;
    beforeAll(async () => void Object.assign(api, await startApi()));
    afterAll(() => api.close());
    defineTests(api);
  });
}
