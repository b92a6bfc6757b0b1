import { use as registerPlugin } from "i18next";
import { initReactI18next } from "react-i18next";
import { auth } from "./en/auth";
import { body } from "./en/body";
import { common, validation } from "./en/common";
import { editor } from "./en/editor";
import { errors } from "./en/errors";
import { foods } from "./en/foods";
import { leaderboard } from "./en/leaderboard";
import { log } from "./en/log";
import { nutrition } from "./en/nutrition";
import { profile } from "./en/profile";
import { results } from "./en/results";
import { scanner } from "./en/scanner";
import { settings } from "./en/settings";
import { squads } from "./en/squads";
import { sync } from "./en/sync";
import { timer } from "./en/timer";
import { training } from "./en/training";
import { workouts } from "./en/workouts";

const translation = {
  auth,
  body,
  common,
  editor,
  errors,
  foods,
  leaderboard,
  log,
  nutrition,
  profile,
  results,
  scanner,
  settings,
  squads,
  sync,
  timer,
  training,
  validation,
  workouts,
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void registerPlugin(initReactI18next).init({
  lng: "en",
  resources: { en: { translation } },
  // React renders text as text. Skipping variables keeps a name such as "{{count}}" literal.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
