export const settings = {
  displayName: "Display name",
  displayNameHint: "Shown on leaderboards and in your squads.",
  sex: "Sex",
  sexHint: "Decides your Rx loads and who you're compared with.",
  sexRequired: "Choose one.",
  sexOptions: { female: "Female", male: "Male" },
  birthYear: "Birth year",
  birthYearHint: "Only used for age brackets. Nobody else sees it.",
  birthYearInvalid: "Enter a year from {{min}} to {{max}}.",
  units: "Units",
  unitsOptions: { metric: "Metric (kg)", imperial: "Imperial (lb)" },
  targets: { kcalTarget: "Calories", proteinGTarget: "Protein", carbsGTarget: "Carbs", fatGTarget: "Fat" },
  kcalUnit: "kcal",
  gramUnit: "g",
  macroKcal: "These macros add up to {{kcal}} kcal.",
  signOut: "Sign out",
  signOutTitle: "Sign out?",
  signOutPending_one:
    "{{count}} change hasn't synced yet. It stays on this phone and syncs the next time you sign in.",
  signOutPending_other:
    "{{count}} changes haven't synced yet. They stay on this phone and sync the next time you sign in.",
};
