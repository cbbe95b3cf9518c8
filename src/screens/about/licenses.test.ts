import { dependencies } from "../../../package.json";
import licenses from "./generated/licenses.json";

test("the licence list names every dependency (regenerate with npm run generate:licenses)", () => {
  expect(licenses.map(({ name }) => name).sort()).toEqual(Object.keys(dependencies).sort());
});
