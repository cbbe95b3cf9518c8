import { render, screen, userEvent } from "@testing-library/react-native";

import "../../translations/i18n";
import { MultiSelectSheet } from "./MultiSelectSheet";

const OPTIONS = [
  { value: "lucia", label: "Lucía Ferrer", description: "Violin" },
  { value: "noah", label: "Noah Weber", description: "Violin" },
  { value: "ines", label: "Inès Moreau", description: "Viola" },
];

async function searchMembers(searchText: string) {
  const onChange = jest.fn();
  render(
    <MultiSelectSheet
      title="Members"
      options={OPTIONS}
      values={["ines"]}
      onChange={onChange}
      onClose={jest.fn()}
    />,
  );
  await userEvent.type(await screen.findByLabelText("Search"), searchText);
  return onChange;
}

test("a search without accents finds a name that can be added", async () => {
  const onChange = await searchMembers("lucia");
  await userEvent.press(await screen.findByRole("checkbox", { name: /Lucía/ }));
  expect(onChange).toHaveBeenCalledWith(["ines", "lucia"]);
});

test("Select all adds the matches and keeps the hidden selection", async () => {
  const onChange = await searchMembers("violin");
  await userEvent.press(screen.getByRole("button", { name: "Select all" }));
  expect(onChange).toHaveBeenCalledWith(["ines", "lucia", "noah"]);
});
