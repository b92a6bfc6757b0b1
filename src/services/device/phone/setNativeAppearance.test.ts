import { Appearance } from "react-native";
import { setNativeAppearance } from "./setNativeAppearance";

test.each([
  ["light", "light"],
  ["dark", "dark"],
  ["system", "unspecified"],
] as const)("applies the appearance %s as the color scheme %s", (appearance, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme").mockImplementation();

  setNativeAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});
