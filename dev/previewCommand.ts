import type { ConcurrentlyCommandInput } from "concurrently";
import { previewPort } from "./ports";

export const previewCommand: ConcurrentlyCommandInput = {
  name: "preview",
  command: `expo start --web --localhost --port ${previewPort}`,
  cwd: "dev/preview",
  env: { BROWSER: "none", EXPO_OFFLINE: "1" },
  // Prefixed output keeps this second Expo process from taking the terminal's input.
  raw: false,
};
