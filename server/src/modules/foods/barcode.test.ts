import { expect, test } from "vitest";
import { listBarcodeForms, normalizeBarcode } from "./barcode.ts";

test.each([
  ["04963406", "0049000006346"],
  ["04252614", "0042100005264"],
  ["01234531", "0012300000451"],
  ["01234543", "0012340000053"],
  ["01234565", "0012345000065"],
])("expands the UPC-E %s to %s", (code, expectedForm) => {
  expect(normalizeBarcode(code)).toBe(expectedForm);
});

test.each(["42563008123", "042563008123", "0042563008123", "00042563008123"])(
  "pads or trims %s to 13 digits",
  (code) => {
    expect(listBarcodeForms(code)).toEqual(["0042563008123"]);
  },
);

test("prefers EAN-8 when the check digit does not fit UPC-E", () => {
  expect(listBarcodeForms("04963407")).toEqual(["0000004963407", "0049000006347"]);
});
