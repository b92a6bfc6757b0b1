import { type Page, test } from "@playwright/test";

/** Saves the page as `screenshots/<color scheme>-<width>/<name>.png`. Wait for the content before calling it. */
export async function captureScreen(page: Page, name: string) {
  const variant = test.info().project.name.replace("screenshots-", "");
  await page.screenshot({ path: `screenshots/${variant}/${name}.png`, animations: "disabled" });
}
