import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { selectionAsync } from "expo-haptics";
import { RefreshControl } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { versionOf } from "@/lib/store/books";
import { aTransaction } from "../../../core/test/support/records";
import { onServer, openBooks, press } from "./support/app";

jest.mock("expo-haptics", () => ({ selectionAsync: jest.fn(async () => undefined) }));

const fromBank = (id, description) =>
  aTransaction({ id, description, origin: "linked", classification: "unsorted", categoryId: null });
const saved = (id) => versionOf("transaction", id).data;

async function drag(id, distances, end = {}) {
  const moves = distances.map((translationX) => ({ state: State.ACTIVE, translationX }));
  const last = { state: State.END, translationX: distances.at(-1), velocityX: 0, ...end };
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe ${id}`), [{ state: State.BEGAN }, ...moves, last]),
  );
}

beforeEach(() => jest.mocked(selectionAsync).mockClear());

test("a swipe ticks as it arms, sorts on release and can be undone", async () => {
  await openBooks({ transactions: [fromBank("staples", "STAPLES #212")] });
  await screen.findByText("1 to sort");

  await drag("staples", [-20, -60]);
  expect(selectionAsync).not.toHaveBeenCalled();
  await drag("staples", [-20, -120], { state: State.CANCELLED });
  expect(saved("staples").classification).toBe("unsorted");

  await drag("staples", [-20, -60, -120, -180]);
  await screen.findByText("All sorted");
  expect(saved("staples").classification).toBe("personal");
  await press("Undo");
  await screen.findByText("1 to sort");

  jest.mocked(selectionAsync).mockClear();
  await drag("staples", [20, 60, 120, 180]);
  expect(selectionAsync).toHaveBeenCalledTimes(1);
  expect(await screen.findByRole("checkbox", { name: "Includes $13.00 HST (13%)" })).toBeChecked();
  await act(async () => fireEvent.press(screen.getAllByRole("button", { name: /^Office,/ })[0]));
  await waitFor(() => expect(saved("staples")).toMatchObject({ categoryId: "office", gstHstCents: 1300 }));
});

test("a screen reader sorts with an action, and pulling down brings what is new", async () => {
  const { token } = await openBooks({ transactions: [fromBank("netflix", "NETFLIX.COM")] });
  const row = await screen.findByRole("button", { name: /^Netflix, / });
  await act(async () => fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "personal" } }));
  await screen.findByText("Netflix marked Personal");

  await onServer("upload", token, [{ type: "transaction", record: fromBank("rogers", "ROGERS") }]);
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(screen.getByRole("button", { name: /^Rogers, / })).toBeOnTheScreen();
});
