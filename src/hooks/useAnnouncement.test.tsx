import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { NavigationContainer } from "@react-navigation/native";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { Banner } from "../components/feedback/Banner";

const Tab = createBottomTabNavigator();
const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

async function renderHiddenError() {
  announce.mockClear();
  render(
    <NavigationContainer>
      <Tab.Navigator screenOptions={{ lazy: false, headerShown: false }}>
        <Tab.Screen name="Home">{() => null}</Tab.Screen>
        <Tab.Screen name="Calendar">{() => <Banner tone="danger" message="Failed" />}</Tab.Screen>
      </Tab.Navigator>
    </NavigationContainer>,
  );
  await screen.findByText("Failed", { includeHiddenElements: true });
}

test("the error banner of a preloaded tab is not announced while the tab is hidden", async () => {
  await renderHiddenError();

  expect(announce).not.toHaveBeenCalled();
});

test("the error banner of a preloaded tab is announced when the tab is first shown", async () => {
  await renderHiddenError();

  for (const tabName of ["Calendar", "Home", "Calendar"]) {
    fireEvent.press(screen.getByText(tabName));
  }

  expect(announce.mock.calls).toEqual([["Failed"]]);
});
