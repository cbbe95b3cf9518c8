import { DetailScreen } from "../../components/layout/DetailScreen";
import { useServices } from "../../hooks/useServices";
import type { ScreenProps } from "../../interfaces/ScreenProps";

/** Frames a screen that the entry point handed in. */
export function ExtraScreenHost({ route }: ScreenProps<"ExtraScreen">) {
  const extraScreen = useServices().extraScreens?.find(({ title }) => title === route.params.title);
  return (
    <DetailScreen isNarrow title={extraScreen?.title}>
      {extraScreen && <extraScreen.component />}
    </DetailScreen>
  );
}
