import {
  createDevicePair,
  createTestDeviceServices,
  openTestDevice,
} from "../../../test/support/createTestDevice";
import { buildTestStudent } from "../../../test/support/recordBuilders";
import { setUpStandInApi } from "../../../test/support/standInApi";
import { updateRecord } from "../../models/recordChange";

const getApi = setUpStandInApi();
const student = buildTestStudent();

test("a notebook without an account is current", async () => {
  const device = await openTestDevice(createTestDeviceServices(getApi().url));
  expect(await device.syncNotebook()).toBe(true);
});

test("a signed-in notebook is current once it has the other device's edits", async () => {
  const { phone, tablet } = await createDevicePair(getApi(), { student: [student] });
  await phone.write(updateRecord("student", student.id, { level: "Grade 5" }));
  await phone.sync();

  expect(await tablet.syncNotebook()).toBe(true);
  expect(await tablet.getRecord("student", student.id)).toMatchObject({ level: "Grade 5" });
});

test("a notebook is not current while it is offline", async () => {
  const { tablet } = await createDevicePair(getApi(), {});
  jest.spyOn(tablet.services.connectivity, "isOnline").mockReturnValue(false);
  expect(await tablet.syncNotebook()).toBe(false);
});

test("a notebook is not current after its session has expired", async () => {
  const { tablet } = await createDevicePair(getApi(), {});
  await tablet.account.expireSession(tablet.account.getSession()!);
  expect(await tablet.syncNotebook()).toBe(false);
});
