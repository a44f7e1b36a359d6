import "./device-mocks";
import "./notification-mocks";

// A phone's XMLHttpRequest does not exist here, so axios talks to the real server through Node.
jest.mock("axios", () => jest.requireActual("../../../../node_modules/axios/dist/node/axios.cjs"));

jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...require("@gorhom/bottom-sheet/mock") }));

jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

jest.mock("expo-localization", () => ({ getLocales: () => [{ languageCode: "en" }] }));

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path) => `expense-tracker://${path}`,
  addEventListener: () => ({ remove() {} }),
  openURL: jest.fn(),
  openSettings: jest.fn(),
}));

// Nothing is laid out here, so a list is told that it has a phone's screen to fill.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(64),
  };
});

jest.mock("@react-native-community/datetimepicker", () => {
  const { sharedPropsValidation } = jest.requireActual("@react-native-community/datetimepicker/src/utils");
  return {
    __esModule: true,
    default(props) {
      sharedPropsValidation(props);
      return require("react").createElement("DateTimePicker", { testID: "date-picker", ...props });
    },
    DateTimePickerAndroid: { open: jest.fn(sharedPropsValidation) },
  };
});
