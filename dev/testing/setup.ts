import "react-native-gesture-handler/jestSetup";
import "@shopify/flash-list/jestSetup";
import { configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";
import { resetStores } from "./resettableZustand";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
// Testing Library would count an icon's hidden glyph as part of its button's accessible name.
jest.mock("@react-native-vector-icons/ionicons", () => ({
  Ionicons: jest.requireActual("react-native").Text,
}));
jest.mock("zustand", () => jest.requireActual("./resettableZustand").zustand);

setUpTests();
beforeEach(resetStores);
// findBy* and waitFor return as soon as they pass; the limit only has to outlast a loaded machine.
configure({ asyncUtilTimeout: 15_000 });
