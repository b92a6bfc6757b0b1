import { zLoadKg, zRepCount } from "@/services/api/generated/zod.gen";
import { addCalendarDays, getToday } from "@/utils/dates";
import { MASS_UNITS } from "@/utils/units";
import {
  createDecimalField,
  createDurationField,
  createIntegerField,
  createPastDateField,
  formatDecimalField,
  makeOptional,
} from "./fieldSchemas";

const kilogramField = createDecimalField(zLoadKg, MASS_UNITS.metric);
const poundField = createDecimalField(zLoadKg, MASS_UNITS.imperial);

test.each(["82.5", "82,5", " 82.50 "])("a decimal field reads %j as 82.5", (text) => {
  expect(kilogramField.parse(text)).toBe(82.5);
});

test.each(["2300", "2,300", "2.300", "2 300"])("an integer field reads %j as 2300", (text) => {
  expect(createIntegerField(zRepCount).parse(text)).toBe(2300);
});

test.each([
  ["an ambiguous separator", kilogramField, "1,250", /no thousands separator/],
  ["a negative load", kilogramField, "-5", /Enter a number/],
  ["the limit in kilograms", kilogramField, "501", /between 0 and 500 kg/],
  ["the limit in pounds", poundField, "1103", /between 0 and 1,102.31 lb/],
  ["a fraction of a rep", createIntegerField(zRepCount), "1.5", /whole number/],
  ["seconds above 59", createDurationField(), "4:75", /Seconds go up to 59/],
  ["a time above 24 hours", createDurationField(), "24:00:01", /between 0:01 and 24:00:00/],
  ["a future date", createPastDateField(), addCalendarDays(getToday(), 1), /today or an earlier day/],
])("the error message names %s", (_name, field, text, expectedMessage) => {
  expect(field.safeParse(text).error?.issues[0]?.message).toMatch(expectedMessage);
});

test("an optional field reads blank text as null", () => {
  expect(makeOptional(kilogramField).parse(" ")).toBeNull();
});

test("every half pound from 0.5 to 1,102 reads back as typed", () => {
  const texts = Array.from({ length: 2204 }, (_value, index) => String((index + 1) / 2));

  expect(texts.map((text) => formatDecimalField(poundField.parse(text), MASS_UNITS.imperial))).toEqual(texts);
});
