import { getKcalAfterChange, getMacroFormValues } from "./macroForm";

test("derives calories from the macros at 4, 4 and 9 kcal per gram", () => {
  const values = { kcal: "120", proteinG: "10", carbsG: "20", fatG: "" };

  expect(getKcalAfterChange(values, "fatG", "5")).toBe("165");
});

test("keeps calories that the user typed", () => {
  expect(getKcalAfterChange({ ...getMacroFormValues(), kcal: "190" }, "fatG", "16")).toBe("190");
});

test("clears derived calories when the last macro is cleared", () => {
  expect(getKcalAfterChange({ ...getMacroFormValues(), kcal: "9", fatG: "1" }, "fatG", "")).toBe("");
});
