import { createTestNotebook } from "../../test/support/createTestNotebook";
import { INES, LUCIA, MARCO, TRIO } from "../../test/support/createTrioNotebook";
import { TODAY } from "../../test/support/recordBuilders";
import { selectTargets } from "./targets";

test("a group's size leaves out a withdrawn member", async () => {
  const notebook = await createTestNotebook({
    student: [LUCIA, MARCO, { ...INES, withdrawnAt: TODAY }],
    group: [TRIO],
  });

  const targets = await notebook.read((reader) => selectTargets(reader, [TRIO.id]));

  expect(targets).toEqual([{ kind: "group", group: TRIO, memberCount: 2 }]);
});
