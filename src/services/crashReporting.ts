import * as Sentry from "@sentry/react-native";

/** Reports crashes and nothing else. Breadcrumbs are off because they record URLs and on-screen text. */
export function startCrashReporting(dsn: string | undefined): void {
  if (dsn) {
    Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, enableAutoSessionTracking: false });
  }
}

export function reportCrash(error: unknown): void {
  Sentry.captureException(error);
}
