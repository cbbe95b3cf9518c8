import fc from "fast-check";
import { range } from "es-toolkit";

import type { StandInApi } from "../../../dev/standInApi/startStandInApi";
import {
  createTestDevice,
  openTestDevice,
  syncInOrder,
  type TestDevice,
} from "../../../test/support/createTestDevice";
import { buildTestStudent } from "../../../test/support/recordBuilders";
import {
  dropRequest,
  dropResponse,
  interceptOnce,
  setUpStandInApi,
} from "../../../test/support/standInApi";
import { selectRecords } from "../../database/selectRecords";
import type { SqlConnection } from "../../interfaces/SqlConnection";
import { deriveId } from "../../models/ids";
import { createRecord, deleteRecord, updateRecord } from "../../models/recordChange";
import type { Student } from "../../models/student";

const SEED = Number(process.env.SYNC_TEST_SEED ?? 20270111);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUNS ?? 40);
const RUN_TIMEOUT_MS = 5_000;
const DAY_MS = 24 * 60 * 60_000;
const CLOCK_OFFSETS_MS = [-DAY_MS, 0, DAY_MS];
/** The first two are synced at the start; any device may create the third. */
const STUDENT_IDS = range(3).map((index) => deriveId("convergence", String(index)));
const VALUE_PATTERN = /value-\d+/g;

const editArbitrary = fc.record({
  studentId: fc.constantFrom(...STUDENT_IDS),
  kind: fc.constantFrom(
    ...(["notes", "notes", "level", "level", "addGuardian", "addGuardian"] as const),
    ...(["editGuardian", "editGuardian", "removeGuardian", "delete"] as const),
  ),
});
const deviceIndex = fc.nat(2);
const actionArbitrary = fc.oneof(
  {
    weight: 10,
    arbitrary: fc.record({ name: fc.constant("edit"), deviceIndex, edit: editArbitrary }),
  },
  { weight: 6, arbitrary: fc.record({ name: fc.constant("sync"), deviceIndex }) },
  {
    weight: 3,
    arbitrary: fc.record({
      name: fc.constant("drop"),
      deviceIndex,
      route: fc.constantFrom("GET /sync", "POST /sync", "POST /sync"),
      isResponseDropped: fc.boolean(),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ name: fc.constant("crash"), deviceIndex, statementCount: fc.nat(60) }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ name: fc.constant("editDuringPush"), deviceIndex, edit: editArbitrary }),
  },
  { weight: 2, arbitrary: fc.record({ name: fc.constant("syncDuringPush"), deviceIndex }) },
  { weight: 2, arbitrary: fc.record({ name: fc.constantFrom("backUp", "restore"), deviceIndex }) },
);

type Edit = typeof editArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function listValues(data: unknown): string[] {
  return JSON.stringify(data).match(VALUE_PATTERN) ?? [];
}

function buildEditedFields(student: Student, { kind }: Edit, value: string): Partial<Student> {
  const [firstGuardian, ...otherGuardians] = student.guardians;
  if (kind === "notes" || kind === "level") return { [kind]: value };
  if (kind === "removeGuardian") return { guardians: otherGuardians };
  if (kind === "editGuardian" && firstGuardian) {
    return { guardians: [{ ...firstGuardian, phone: value }, ...otherGuardians] };
  }
  const guardian = { id: deriveId(value), name: value, relation: "", phone: "", email: "" };
  return { guardians: [...student.guardians, guardian] };
}

/** Fails every statement after the first `statementCount`, as if the process had been killed. */
function createCrashingConnection(
  connection: SqlConnection,
  statementCount: number,
): SqlConnection {
  let remainingCount = statementCount;
  const guard = <Result>(operation: () => Promise<Result>) =>
    remainingCount-- > 0 ? operation() : Promise.reject(new Error("Simulated crash"));
  return {
    query: (sql, parameters) => guard(() => connection.query(sql, parameters)),
    run: (sql, parameters) => guard(() => connection.run(sql, parameters)),
    // SQLite rolls an interrupted transaction back when it reopens the database.
    execute: (sql) =>
      sql === "ROLLBACK" ? connection.execute(sql) : guard(() => connection.execute(sql)),
  };
}

/** Three devices whose every edit writes a unique value, so that each can be traced. */
class Simulation {
  /** Values that were entered, and that nobody overwrote or deleted while seeing them. */
  readonly expectedValues = new Set<string>();
  private valueCount = 0;
  private backup: ReturnType<StandInApi["createBackup"]>;

  constructor(
    private readonly api: StandInApi,
    readonly devices: TestDevice[],
    private readonly setClockOffset: (offsetMs: number) => void,
  ) {
    this.backup = api.createBackup();
  }

  async runAction(action: Action): Promise<void> {
    const { api } = this;
    const device = this.devices[action.deviceIndex]!;
    this.setClockOffset(CLOCK_OFFSETS_MS[action.deviceIndex]!);
    switch (action.name) {
      case "edit":
        return this.applyEdit(device, action.edit);
      case "backUp":
        this.backup = api.createBackup();
        return;
      case "restore":
        return api.restoreBackup(this.backup);
      case "crash":
        return this.crashDuringSync(action.deviceIndex, action.statementCount);
      case "drop":
        interceptOnce(api, action.route, action.isResponseDropped ? dropResponse : dropRequest);
        break;
      case "editDuringPush":
        this.runDuringPush(() => this.applyEdit(device, action.edit));
        break;
      case "syncDuringPush":
        this.runDuringPush(this.devices[(action.deviceIndex + 1) % 3]!.trySync);
        break;
    }
    await device.trySync();
    api.setInterceptor(null);
  }

  private runDuringPush(operation: () => Promise<void>): void {
    interceptOnce(this.api, "POST /sync", (_request, _response, next) => operation().then(next));
  }

  private async crashDuringSync(index: number, statementCount: number): Promise<void> {
    const { services } = this.devices[index]!;
    const connection = createCrashingConnection(await services.openDatabase(), statementCount);
    await openTestDevice({ ...services, openDatabase: async () => connection }).then(
      (device) => device.trySync(),
      () => undefined,
    );
    this.devices[index] = await openTestDevice(services);
  }

  private async applyEdit(device: TestDevice, edit: Edit): Promise<void> {
    const id = edit.studentId;
    await device.write(createRecord("student", buildTestStudent({ id, personId: id })));
    const before = (await device.getRecord("student", id))!;
    const value = `value-${this.valueCount++}`;
    await device.write(
      edit.kind === "delete"
        ? deleteRecord("student", id)
        : updateRecord("student", id, buildEditedFields(before, edit, value)),
    );
    const remainingValues = listValues(await device.getRecord("student", id));
    if (remainingValues.includes(value)) this.expectedValues.add(value);
    for (const seenValue of listValues(before)) {
      if (!remainingValues.includes(seenValue)) this.expectedValues.delete(seenValue);
    }
  }
}

async function listRestorableValues(device: TestDevice): Promise<string[]> {
  return (await device.getReplacedEdits()).flatMap(({ lostValue, data }) =>
    listValues(lostValue.kind === "record" ? data : lostValue),
  );
}

async function listStudents({ notebook }: TestDevice): Promise<Student[]> {
  const students = await notebook.read((reader) => selectRecords(reader, "student"));
  return students.sort((left, right) => left.id.localeCompare(right.id));
}

const getApi = setUpStandInApi();

afterEach(() => jest.restoreAllMocks());

test(
  "three devices converge, and every edit is present or in Replaced edits",
  async () => {
    const api = getApi();
    let time = Date.now();
    let clockOffsetMs = 0;
    let runIndex = 0;
    jest.spyOn(Date, "now").mockImplementation(() => time + clockOffsetMs);

    const actionsArbitrary = fc.array(actionArbitrary, { maxLength: 60, size: "max" });
    const property = fc.asyncProperty(actionsArbitrary, async (actions) => {
      const email = `teacher${runIndex++}@example.org`;
      const student = STUDENT_IDS.slice(0, 2).map((id) => buildTestStudent({ id, personId: id }));
      const devices = [await createTestDevice(api, { email, records: { student } })];
      while (devices.length < 3) devices.push(await createTestDevice(api, { email }));
      const simulation = new Simulation(api, devices, (offsetMs) => (clockOffsetMs = offsetMs));

      for (const action of actions) {
        time += 1_000;
        await simulation.runAction(action);
      }
      await syncInOrder(...devices, ...devices);

      const newDevice = await createTestDevice(api, { email });
      const serverStudents = await listStudents(newDevice);
      const keptValues = listValues(serverStudents);
      for (const device of devices) {
        expect(await listStudents(device)).toEqual(serverStudents);
        expect(await device.getPendingCount()).toBe(0);
        keptValues.push(...(await listRestorableValues(device)));
      }
      const lostValues = [...simulation.expectedValues].filter(
        (value) => !keptValues.includes(value),
      );
      expect(lostValues).toEqual([]);
    });

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  },
  RUN_COUNT * RUN_TIMEOUT_MS,
);
