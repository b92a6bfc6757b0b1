import { PixelRatio } from "react-native";
import { COLORS } from "../theme/colors";
import { getAxisProps } from "./axisProps";

test.each([
  [1, 12],
  [3.5, 14.4],
])("value labels at the font scale %d have the size %d", (fontScale, expectedFontSize) => {
  jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(fontScale);
  const layout = { width: 300, height: 140, valueLabels: ["0", "1"], valueLabelWidth: 20 };

  expect(getAxisProps(layout, COLORS.light)).toMatchObject({
    allowFontScaling: false,
    yAxisTextStyle: { fontSize: expect.closeTo(expectedFontSize) },
  });
});
