import type { Services } from "../interfaces/Services";
import { ServicesContext } from "../provider/appContexts";
import { useRequiredContext } from "./useRequiredContext";

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesContext");
}
