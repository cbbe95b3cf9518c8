import { expect, test } from "vitest";
import { OPERATIONS } from "../dev/openapi/operations";
import { createApiRouter } from "../src/routes";
import type { Services } from "../src/services";

test("the OpenAPI document describes exactly the routes that are served", () => {
  const served = createApiRouter({} as Services).stack.map(
    ({ route }) => `${route?.stack[0]?.method} ${route?.path.replace(/:(\w+)/, "{$1}")}`,
  );
  const documented = Object.values(OPERATIONS).map(({ method, path }) => `${method} ${path}`);
  expect(served.sort()).toEqual(documented.sort());
});
