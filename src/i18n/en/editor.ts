export const editor = {
  name: "Name",
  description: "Description",
  scoring: "Scoring",
  scoringOptions: {
    time: "Time",
    rounds_reps: "Rounds",
    reps: "Reps",
    load: "Load",
    pass_fail: "Pass/fail",
  },
  movements: "Movements",
  addMovement: "Add",
  removeMovement: "Remove {{name}}",
  visibility: "Visibility",
  visibilityOptions: { public: "Public", private: "Private" },
};
