import { zMovement } from "@/services/api/generated/zod.gen";
import catalogue from "../../../../server/seeds/movements.json";
import { parseWorkoutText } from "./parseWorkoutText";

const MOVEMENTS = zMovement.array().parse(catalogue);

function parseText(text: string) {
  return parseWorkoutText(text, MOVEMENTS);
}

test("reads every field of a pasted workout", () => {
  expect(
    parseText(
      "For time, 12 min cap\r\n30 cal row\r\n30 wall balls 20/14\r\n20 T2B\r\n10 power cleans 135/95",
    ),
  ).toEqual({
    scoring: "time",
    movements: ["Row", "Wall ball", "Toes-to-bar", "Power clean"],
    timeCapS: 720,
    durationS: null,
    repUnit: null,
  });
});

test.each(["", "Team session with the morning class", "constructor (*+"])("fills nothing from %j", (text) => {
  expect(parseText(text)).toEqual({
    scoring: null,
    movements: [],
    timeCapS: null,
    durationS: null,
    repUnit: null,
  });
});

test.each([
  ["5 RFT", "time"],
  ["5RFT: 10 burpees", "time"],
  ["21-15-9", "time"],
  ["21–15–9 deadlifts and box jumps", "time"],
  ["10-9-8-7-6-5-4-3-2-1 cleans and dips", "time"],
  ["TC 15", "time"],
  ["For time: 100 thrusters. EMOM do 5 burpees", "time"],
  ["AMRAP 12", "rounds_reps"],
  ["12' amrap", "rounds_reps"],
  ["Get through as many rounds as you can", "rounds_reps"],
  ["AMRAP 7 of burpees. Score: total reps", "reps"],
  ["3 rounds for reps", "reps"],
  ["Tabata air squats", "reps"],
  ["Max unbroken pull-ups", "reps"],
  ["5x5 back squat", "load"],
  ["Front squat 3 × 3", "load"],
  ["Deadlift 5-3-1", "load"],
  ["Bench press 10-8-6-4", "load"],
  ["Build to a heavy snatch", "load"],
  ["Back squat 1RM", "load"],
  ["EMOM x 10", "pass_fail"],
  ["EMOM 12\n2 cleans at 70% of 1RM", "pass_fail"],
  ["4 rounds, not for time", "pass_fail"],
  ["3x10 push-ups", null],
  ["6 x 400 m", null],
  ["A: AMRAP 8\nB: 50 burpees for time", null],
])("reads the scoring of %j as %s", (text, expectedScoring) => {
  expect(parseText(text).scoring).toBe(expectedScoring);
});

test.each([
  ["10 hang power cleans", ["Hang power clean"]],
  ["5 power cleans, 5 cleans", ["Power clean", "Clean"]],
  [
    "HSPU + DUs + c2b + KBS",
    ["Handstand push-up", "Double-under", "Chest-to-bar pull-up", "Kettlebell swing"],
  ],
  ["20Pullups\n20 pull ups\n20 Pull-Ups", ["Pull-up"]],
  ["12 DB snatches, 8 push presses, 2 farmer’s carries", ["Dumbbell snatch", "Push press", "Farmer's carry"]],
  ["3 C&J", ["Clean and jerk"]],
  ["10 one-arm snatches", ["Dumbbell snatch"]],
  ["20 air squats\nClean 5 reps", ["Air squat", "Clean"]],
  ["10 ring dips (or 20 push-ups)", ["Ring dip"]],
  ["30 burpees in a row", ["Burpee"]],
  ["Run 800 m\nIf it rains, row instead", ["Run"]],
  ["15 thrusters\nScaling:\nGoblet squats", ["Thruster"]],
])("finds the movements of %j", (text, expectedMovements) => {
  expect(parseText(text).movements).toEqual(expectedMovements);
});

test.each([
  ["TC 15", 900],
  ["5 RFT (tc15)", 900],
  ["Time cap: 7:30", 450],
  ["For time with a twenty-five minute cap", 1500],
  ["18’ cap", 1080],
  ["Cap 10 min\n5 burpees", 600],
  ["Cap 0", null],
  ["Cap 5000 min", null],
  ["Part 1 cap 8 min\nPart 2 cap 5 min", null],
])("reads the time cap of %j as %s", (text, expectedTimeCapS) => {
  expect(parseText(text).timeCapS).toBe(expectedTimeCapS);
});

test.each([
  ["AMRAP 12", 720],
  ["AMRAP12: 5 burpees", 720],
  ["12' amrap", 720],
  ["7.5-minute AMRAP", 450],
  ["AMRAP in 20 mins", 1200],
  ["As many rounds as possible in nine minutes", 540],
  ["EMOM x 10", 600],
  ["EMOM x 16 min", 960],
  ["24 min EMOM\nMin 1: 12 cal row", 1440],
  ["E2MOM x 6", 720],
  ["Every 90 seconds for 8 rounds", 720],
  ["Every 3 min for 15 min", 900],
  ["10 rounds\n40s on / 20s off", 600],
  ["Tabata burpees", 240],
  ["AMRAP\n12 burpees", null],
  ["AMRAP: 12 burpees", null],
  ["3 rounds\n1 min max burpees\n1 min max sit-ups", null],
])("reads the length of %j as %s", (text, expectedDurationS) => {
  expect(parseText(text).durationS).toBe(expectedDurationS);
});

test.each([
  ["10 min max calories on the echo bike", "calories"],
  ["Row 20 min for distance", "meters"],
  ["For reps: 1 min cal row, 1 min burpees", "reps"],
  ["For time: 50 cal row", null],
])("reads the rep unit of %j as %s", (text, expectedRepUnit) => {
  expect(parseText(text).repUnit).toBe(expectedRepUnit);
});
