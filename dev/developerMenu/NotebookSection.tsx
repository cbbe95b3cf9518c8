import { showSaveError } from "../../src/components/feedback/showSaveError";
import { showToast } from "../../src/components/feedback/showToast";
import { CardList } from "../../src/components/lists/CardList";
import { ListRow } from "../../src/components/lists/ListRow";
import { Section } from "../../src/components/lists/Section";
import { defineMutation, notebookApi } from "../../src/store/notebookApi";
import { NOTEBOOK_NAMES, type NotebookName } from "../notebooks/generateNotebook";
import { storeNotebook } from "../notebooks/storeNotebook";

const DESCRIPTIONS: Record<NotebookName, string> = {
  demo: "A violin teacher's year with 24 students",
  usual: "120 students and 1,500 activities",
  large: "1,200 students and 15,000 activities",
};

const { useLoadNotebookMutation } = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    loadNotebook: build.mutation(
      // A new seed gives new ids, which cannot collide with a notebook loaded earlier.
      defineMutation((transaction, name: NotebookName) =>
        storeNotebook(transaction, name, Date.now()),
      ),
    ),
  }),
});

export function NotebookSection() {
  const [loadNotebook, { isLoading, originalArgs: loadingName }] = useLoadNotebookMutation();

  const handlePress = (name: NotebookName) =>
    loadNotebook(name)
      .unwrap()
      .then(
        () => showToast("Notebook loaded. The previous course is in the archive."),
        showSaveError,
      );

  return (
    <Section title="Sample notebooks">
      <CardList>
        {NOTEBOOK_NAMES.map((name) => (
          <ListRow
            key={name}
            title={`Load the ${name} notebook`}
            subtitle={isLoading && name === loadingName ? "Loading…" : DESCRIPTIONS[name]}
            isDisabled={isLoading}
            onPress={() => handlePress(name)}
          />
        ))}
      </CardList>
    </Section>
  );
}
