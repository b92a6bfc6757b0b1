export const auth = {
  appName: "REPMARK",
  tagline: "Log the workout.\nFuel the next one.\nSee where you stand.",
  highlights: {
    log: "Every score and record, even offline",
    nutrition: "Macros by search or scan",
    leaderboards: "World and squad leaderboards",
  },
  signIn: "Sign in",
  onboarding: {
    title: "Welcome to Repmark",
    subtitle: "A few details, and you're ready to log",
    submit: "Start training",
    targets: "Daily targets",
    optional: "Optional",
  },
};
