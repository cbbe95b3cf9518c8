import { useNavigationState } from "@react-navigation/native";

/** Differs each time that the route opens. Unlike `useRoute`, it also works in the list pane. */
export function useRouteKey(routeName: keyof ReactNavigation.RootParamList): string | undefined {
  return useNavigationState(({ routes }) => routes.find(({ name }) => name === routeName)?.key);
}
