import { zodResolver } from "@hookform/resolvers/zod";
import { NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { createFakeServices } from "../../../test/fakes/createFakeServices";
import { createGradeSchema, requiredTextSchema } from "../../models/fields";
import { ServicesContext } from "../../provider/appContexts";
import { DialogProvider } from "../../provider/DialogProvider";
import { NumberField } from "../fields/NumberField";
import { TextField } from "../fields/TextField";
import { AppText } from "../text/AppText";
import { FormScreen } from "./FormScreen";

const schema = z.object({ name: requiredTextSchema, grade: createGradeSchema(10) });
type Values = z.infer<typeof schema>;

const Stack = createStackNavigator();

function ExampleForm({ onSubmit }: { onSubmit: (values: Values) => Promise<void> }) {
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: { name: "", grade: null },
  });
  return (
    <FormScreen title="Example" form={form} onSubmit={onSubmit}>
      <TextField control={form.control} name="name" label="Name" />
      <NumberField control={form.control} name="grade" label="Grade" />
    </FormScreen>
  );
}

async function openForm({ name = "Lucía", grade = "" } = {}) {
  const onSubmit = jest.fn<Promise<void>, [Values]>().mockResolvedValue();
  render(
    <ServicesContext value={createFakeServices()}>
      <DialogProvider>
        <NavigationContainer initialState={{ routes: [{ name: "List" }, { name: "Form" }] }}>
          <Stack.Navigator screenOptions={{ headerShown: false, animation: "none" }}>
            <Stack.Screen name="List">{() => <AppText>The list</AppText>}</Stack.Screen>
            <Stack.Screen name="Form">{() => <ExampleForm onSubmit={onSubmit} />}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </DialogProvider>
    </ServicesContext>,
  );
  await userEvent.type(await screen.findByLabelText("Name"), name);
  await userEvent.type(screen.getByLabelText("Grade"), grade);
  return onSubmit;
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

test("saving leaves the form without a question", async () => {
  await openForm();
  await pressButton("Save");
  expect(await screen.findByText("The list")).toBeOnTheScreen();
});

test.each([
  ["7,5", 7.5],
  ["7.5", 7.5],
  ["", null],
])("the grade %p is saved as %p", async (text, grade) => {
  const onSubmit = await openForm({ grade: text });
  await pressButton("Save");
  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith({ name: "Lucía", grade }));
});

test("text in a number field gets an error and stays as typed", async () => {
  await openForm({ grade: "7a" });
  await pressButton("Save");
  expect(await screen.findByText("Enter a grade from 0 to 10.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Grade")).toHaveDisplayValue("7a");
});

test("a failed save is shown and keeps the contents", async () => {
  const onSubmit = await openForm();
  onSubmit.mockRejectedValue(new Error("SQLITE_FULL"));
  await pressButton("Save");
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Lucía");
});

test("a failed save can be repeated", async () => {
  const onSubmit = await openForm();
  onSubmit.mockRejectedValueOnce(new Error("SQLITE_FULL"));
  await pressButton("Save");
  await screen.findByText(/could not be saved/);
  await pressButton("Save");
  expect(await screen.findByText("The list")).toBeOnTheScreen();
});

test("an untouched form closes without a question", async () => {
  await openForm({ name: "" });
  await pressButton("Cancel");
  expect(await screen.findByText("The list")).toBeOnTheScreen();
});

test("choosing to keep editing keeps the contents", async () => {
  await openForm();
  await pressButton("Cancel");
  await pressButton("Keep editing");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Lucía");
});

test("choosing to discard closes an edited form", async () => {
  await openForm();
  await pressButton("Cancel");
  await pressButton("Discard");
  expect(await screen.findByText("The list")).toBeOnTheScreen();
});
