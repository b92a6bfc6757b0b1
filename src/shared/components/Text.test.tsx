import { render, screen } from "@testing-library/react-native";
import { PixelRatio } from "react-native";
import { Text } from "./Text";

test.each([
  [0.82, {}, 2],
  [1, {}, 2],
  [2, {}, 4],
  [3.5, {}, 4],
  [2, { maxFontSizeMultiplier: 1.2 }, 2],
  [2, { allowFontScaling: false }, 2],
])("at the font scale %d with %j, a limit of 2 lines becomes %d", (fontScale, props, expectedLineCount) => {
  jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(fontScale);

  render(
    <Text numberOfLines={2} {...props}>
      Fran
    </Text>,
  );

  expect(screen.getByText("Fran")).toHaveProp("numberOfLines", expectedLineCount);
});
