import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page, test } from "@playwright/test";

const SERIOUS_IMPACTS = ["serious", "critical"];

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact ?? ""))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, "")}`),
    );
}

/**
 * Saves the page as `screenshots/<color scheme>-<width>/<name>.png`, and scans it for accessibility violations.
 * Wait for the content before calling it.
 */
export async function captureScreen(page: Page, name: string) {
  const variant = test.info().project.name.replace("screenshots-", "");
  await page.screenshot({ path: `screenshots/${variant}/${name}.png`, animations: "disabled" });
  expect.soft(await findSeriousViolations(page), `Accessibility of ${name}`).toEqual([]);
}
