import { expect, test } from "vitest";
import { parsePrescriptionLine } from "./prescriptionLines.ts";

const EQUIVALENTS = [
  { imperial: "35 lb", metric: "15 kg" },
  { imperial: "50 lb", metric: "22.5 kg" },
  { imperial: "35 lb", metric: "16 kg" },
  { imperial: "53 lb", metric: "24 kg" },
  { imperial: "20 in", metric: "51 cm" },
  { imperial: "24 in", metric: "61 cm" },
];

test("returns only the text of a line without Rx values", () => {
  expect(parsePrescriptionLine("12 pull-ups", EQUIVALENTS)).toEqual({ text: "12 pull-ups" });
});

test("converts every pair and keeps the text between them", () => {
  expect(parsePrescriptionLine("Step-ups @ 2 × 35/50 lb to 20/24 in", EQUIVALENTS).rx).toEqual({
    female: { imperial: "2 × 35 lb to 20 in", metric: "2 × 15 kg to 51 cm" },
    male: { imperial: "2 × 50 lb to 24 in", metric: "2 × 22.5 kg to 61 cm" },
  });
});

test("converts a pair that is stated in kg", () => {
  expect(parsePrescriptionLine("Swings @ 16/24 kg", EQUIVALENTS).rx?.female).toEqual({
    imperial: "35 lb",
    metric: "16 kg",
  });
});

test("throws for a value without an equivalent", () => {
  expect(() => parsePrescriptionLine("Swings @ 35/51 lb", EQUIVALENTS)).toThrow('"51 lb" is missing');
});

test("throws for an Rx value that is not a pair", () => {
  expect(() => parsePrescriptionLine("Swings @ 35 lb", EQUIVALENTS)).toThrow("needs a female/male pair");
});
