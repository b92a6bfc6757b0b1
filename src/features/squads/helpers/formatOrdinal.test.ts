import { formatOrdinal } from "./formatOrdinal";

test.each(["1st", "2nd", "3rd", "4th", "10th", "11th", "12th", "13th", "21st", "22nd", "43rd", "50th"])(
  "formats %s",
  (expected) => {
    expect(formatOrdinal(parseInt(expected, 10))).toBe(expected);
  },
);
