export const results = {
  editTitle: "Edit result",
  delete: "Delete result",
  missing: "This result no longer exists.",
  notes: "Notes",
  division: "Rx or scaled",
  time: "Time",
  rounds: "Rounds",
  extraReps: "Extra reps",
  reps: { reps: "Reps", calories: "Calories", meters: "Meters" },
  load: "Load",
  outcome: "Outcome",
  outcomeRequired: "Choose Passed or Failed.",
};
