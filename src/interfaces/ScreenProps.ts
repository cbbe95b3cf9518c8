import type { StackScreenProps } from "@react-navigation/stack";

// A mapped type, because React Navigation's constraint rejects an interface.
type ParamList = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

/** The `route` and `navigation` props of the root stack's screen `Name`. */
export type ScreenProps<Name extends keyof ParamList> = StackScreenProps<ParamList, Name>;
