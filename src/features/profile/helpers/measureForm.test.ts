import "@/i18n";
import { buildMeasure } from "@test/builders";
import { createMeasureFormSchema, getMeasureFormValues } from "./measureForm";

function parseNewMeasure(units: "metric" | "imperial", values: object) {
  return createMeasureFormSchema(undefined, units).safeParse({
    ...getMeasureFormValues(undefined, units),
    ...values,
  });
}

test.each([
  ["weightKg", 45, 881],
  ["waistCm", 12, 98],
] as const)("reads every imperial quarter of %s from %d to %d back as typed", (metric, min, max) => {
  const schema = createMeasureFormSchema(undefined, "imperial");
  const emptyValues = getMeasureFormValues(undefined, "imperial");
  const texts = Array.from({ length: (max - min) * 4 + 1 }, (_value, index) => String(min + index / 4));

  const readTexts = texts.map((text) => {
    const measure = buildMeasure(schema.parse({ ...emptyValues, [metric]: text }));
    return getMeasureFormValues(measure, "imperial")[metric];
  });

  expect(readTexts).toEqual(texts);
});

test.each([
  ["imperial", { weightKg: 82.37, waistCm: 30 }],
  ["metric", { weightKg: 81.6466, waistCm: 81.915 }],
] as const)("keeps the untouched stored values of an edit in %s units", (units, storedValues) => {
  const measure = buildMeasure(storedValues);

  const fields = createMeasureFormSchema(measure, units).parse({
    ...getMeasureFormValues(measure, units),
    bodyFatPct: "21,5",
  });

  expect(fields).toMatchObject({ ...storedValues, bodyFatPct: 21.5 });
});

test("removes the value of a field that was cleared", () => {
  const measure = buildMeasure({ weightKg: 80, waistCm: 82 });

  const fields = createMeasureFormSchema(measure, "metric").parse({
    ...getMeasureFormValues(measure, "metric"),
    waistCm: "",
  });

  expect(fields).toMatchObject({ weightKg: 80, waistCm: null });
});

test.each([
  ["metric", { bodyFatPct: "85" }, "Must be between 2 and 70%."],
  ["metric", { weightKg: "19.9" }, "Must be between 20 and 400 kg."],
  ["imperial", { weightKg: "900" }, "Must be between 44.1 and 881.84 lb."],
  ["imperial", { waistCm: "11" }, "Must be between 11.82 and 98.42 in."],
] as const)("states the limits in %s units for %j", (units, values, expectedMessage) => {
  expect(parseNewMeasure(units, values).error?.issues[0]?.message).toBe(expectedMessage);
});
