import "./clipOverflow.css";
import "./focusRing.css";
import "./wrapDateTimeInput.css";

import { App } from "../../App";
import type { Services } from "../../interfaces/Services";
import { resolveLanguage } from "../../translations/languages";
import { UnavailableScreen } from "./UnavailableScreen";
import { useNotebookLock } from "./useNotebookLock";
import { useSpaceKeyActivation } from "./useSpaceKeyActivation";

/** SQLite in a browser admits one tab, so the app starts only in the tab that holds the lock. */
export function WebApp({ services }: { services: Services }) {
  const lockStatus = useNotebookLock();
  useSpaceKeyActivation();
  if (lockStatus === "pending") return null;
  if (lockStatus === "held") return <App services={services} />;
  // The language setting is in the database, which this tab cannot open.
  return (
    <UnavailableScreen
      reason={lockStatus}
      language={resolveLanguage(services.appInfo.languageTags)}
    />
  );
}
