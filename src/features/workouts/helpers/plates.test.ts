import { buildWorkout, SAMPLE_MOVEMENTS } from "@test/builders";
import { buildPercentageRows, isBarbellLift, STANDARD_BARBELLS } from "./plates";

const { metric, imperial } = STANDARD_BARBELLS;

test.each([
  ["225 lb", 102.0583, imperial.male, { percent: 100, load: 225, plates: [45, 45] }],
  ["half of 225 lb, rounded up", 102.0583, imperial.male, { percent: 50, load: 115, plates: [35] }],
  ["85% of 100 kg on a 15 kg bar", 100, metric.female, { percent: 85, load: 85, plates: [25, 10] }],
  ["an empty bar", 40, metric.male, { percent: 50, load: 20, plates: [] }],
  ["less than the bar", 30, metric.male, { percent: 50, load: 15, plates: null }],
])("lists the plates for %s", (_name, recordKg, barbell, expectedRow) => {
  expect(buildPercentageRows(recordKg, barbell)).toContainEqual(expectedRow);
});

test.each([metric.male, metric.female, imperial.male, imperial.female])(
  "the $weight bar and the plates of both sides add up to every load",
  (barbell) => {
    const rows = Array.from({ length: 450 }, (_value, index) =>
      buildPercentageRows(50 + index, barbell),
    ).flat();

    const totals = rows.map(({ plates }) =>
      (plates ?? []).reduce((sum, plate) => sum + 2 * plate, barbell.weight),
    );

    expect(totals).toEqual(rows.map(({ load }) => load));
  },
);

test.each([
  [{ scoring: "load", movements: ["Back squat"] }, true],
  [{ scoring: "load", name: "Back squat 5×5", movements: [] }, true],
  [{ scoring: "load", movements: ["Pull-up"] }, false],
  [{ scoring: "time", movements: ["Thruster"] }, false],
] as const)("classifies %j as a barbell lift: %s", (fields, expected) => {
  const workout = buildWorkout({ ...fields, movements: [...fields.movements] });

  expect(isBarbellLift(workout, SAMPLE_MOVEMENTS)).toBe(expected);
});
