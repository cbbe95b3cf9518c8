import type { Notebook } from "../database/Notebook";
import { NotebookContext } from "../provider/appContexts";
import { useRequiredContext } from "./useRequiredContext";

/** For handing the notebook to a service. Screens read and write through the store's hooks. */
export function useNotebook(): Notebook {
  return useRequiredContext(NotebookContext, "NotebookContext");
}
