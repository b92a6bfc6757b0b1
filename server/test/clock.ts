import { afterEach, vi } from "vitest";

// `Date` is constant within a test file, so no test crosses a date boundary, a rate limit window or a token's expiry.
// It starts at the real time, since PostgreSQL's clock cannot be mocked. A test may change it with `vi.setSystemTime`.
const startTime = Date.now();

vi.setSystemTime(startTime);

afterEach(() => {
  vi.setSystemTime(startTime);
});
