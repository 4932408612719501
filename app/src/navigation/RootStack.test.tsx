import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Provider } from "react-redux";
import { aGarment, aTryOn, feed } from "../../test/records";
import { startStore } from "../../test/startStore";
import { Measured } from "../components/common/Measured";
import { UiProvider } from "../components/common/UiProvider";
import { RootStack } from "./RootStack";

const garments = [
  aGarment({ createdAt: "2027-01-02T00:00:00Z" }),
  aGarment({ createdAt: "2027-01-01T00:00:00Z", kind: "hoodie", colour: "red" }),
  aGarment({ category: "bottom", kind: "jeans", colour: "blue" }),
];
const garmentIds = garments.slice(1).map(({ id }) => id);

const open = async (route, params, tryOns = []) => {
  const store = await startStore();
  store.dispatch(feed({ garments, tryOns }));
  const navigation = createNavigationContainerRef();
  jest.useFakeTimers();
  render(
    <Provider store={store}>
      <UiProvider>
        <NavigationContainer ref={navigation}>
          <RootStack />
        </NavigationContainer>
      </UiProvider>
    </Provider>,
  );
  await screen.findByLabelText("Add clothes");
  await act(async () => navigation.navigate(route, params));
  await act(async () => {
    for (const { children } of screen.UNSAFE_queryAllByType(Measured)) {
      fireEvent(children[0], "layout", { nativeEvent: { layout: { width: 360, height: 480 } } });
    }
  });
};

const adjust = (label, actionName) =>
  fireEvent(screen.getByRole("adjustable", { name: label }), "accessibilityAction", { nativeEvent: { actionName } });

afterEach(() => jest.useRealTimers());

test("a screen reader steps round a fitting-room row", async () => {
  await open("Tabs", { screen: "FittingRoom" });
  for (const [actionName, text] of [
    ["increment", "Red hoodie"],
    ["increment", "None"],
    ["decrement", "Red hoodie"],
  ]) {
    adjust("Top", actionName);
    expect(screen.getByRole("adjustable", { name: "Top" })).toHaveAccessibilityValue({ text });
  }
});

test("a screen reader moves the handle between a look and its refined picture", async () => {
  const look = aTryOn({ garmentIds, status: "done", imageKey: "look", refinedKey: "refined" });
  await open("Look", { tryOnId: look.id }, [look]);
  fireEvent.press(screen.getByRole("switch", { name: "Compare" }));
  adjust("Compare", "increment");
  expect(screen.getByRole("adjustable", { name: "Compare" })).toHaveAccessibilityValue({ now: 75 });
});

test("a failed try-on names the piece at fault, says that it was free and offers a retry", async () => {
  const failed = aTryOn({ garmentIds, status: "failed", failure: "cannotCover", failedGarmentId: garmentIds[1] });
  await open("Look", { tryOnId: failed.id }, [failed]);
  expect(screen.getByText("Blue jeans")).toBeOnTheScreen();
  expect(screen.getByText(/couldn’t be fitted.*didn’t use up a try-on/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retry" })).toBeEnabled();
});

test("coming back to a try-on finds its progress where the time since the request has brought it", async () => {
  const tryOn = aTryOn({ garmentIds, createdAt: new Date(Date.now() - 15_000).toISOString() });
  await open("Look", { tryOnId: tryOn.id }, [tryOn]);
  expect(screen.getByLabelText("Dressing you…").props["aria-valuenow"]).toBeGreaterThanOrEqual(95);
});
