import { buildProfile, buildResult, buildWorkout } from "@test/builders";
import { buildAnnouncement, formatAnnouncement, type SyncOutcome } from "./announcement";

const fran = buildWorkout({ name: "Fran" });
const grace = buildWorkout({ name: "Grace" });
const record = buildResult(fran, { timeS: 262, isPr: true, percentile: 78.9 });

function announceOutcome(outcome: Partial<SyncOutcome>) {
  return buildAnnouncement(
    { createdResults: [], previousFitnessLevel: 69, fitnessLevel: 69, ...outcome },
    buildProfile(),
  );
}

test.each<[string, Partial<SyncOutcome>]>([
  ["New PR. You beat 78% of women. Level 69 → 70", { createdResults: [record], fitnessLevel: 70 }],
  ["New PR.", { createdResults: [{ ...record, percentile: null }] }],
  ["New PR.", { createdResults: [{ ...record, percentile: 0.4 }] }],
  ["You beat 1% of women.", { createdResults: [buildResult(fran, { percentile: 1 })] }],
  ["Level 69 → 68", { fitnessLevel: 68 }],
  ["Level 69 unlocked", { previousFitnessLevel: null }],
  ["2 results synced.", { createdResults: [buildResult(fran), buildResult(grace)] }],
  ["2 new PRs. 2 results synced.", { createdResults: [record, buildResult(grace, { isPr: true })] }],
])("announces %j", (expected, outcome) => {
  expect(formatAnnouncement(announceOutcome(outcome))).toBe(expected);
});

test("announces nothing for a result without a PR, a percentile or a level change", () => {
  expect(announceOutcome({ createdResults: [buildResult(fran)] })).toEqual({
    record: undefined,
    details: "",
  });
});

test("counts only the last of several PRs on one workout", () => {
  const createdResults = [record, buildResult(fran, { timeS: 250, isPr: true })];

  expect(announceOutcome({ createdResults }).record).toEqual({ title: "New PR", subtitle: "Fran · 4:10" });
});
