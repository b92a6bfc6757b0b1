import { test as base, expect, type Page } from "@playwright/test";
import { apiUrl, previewUrl } from "./environment";
import type { TestUser } from "./users";

/** Playwright's `test`, with every confirmation accepted, and failing on an uncaught error or a console warning. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on("pageerror", (error) => problems.push(error.message));
    page.on("console", (message) => {
      // Chromium logs each failed request, and tests cause those on purpose.
      const isFailedRequest = message.text().startsWith("Failed to load resource");
      if (["warning", "error"].includes(message.type()) && !isFailedRequest) {
        problems.push(message.text());
      }
    });
    page.on("dialog", (dialog) => void dialog.accept());
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Opens the app with the user's tokens already on the device. */
export async function openApp(page: Page, user: TestUser, path = "/") {
  await page.goto("/metadata.json");
  await page.evaluate((session) => localStorage.setItem("session", JSON.stringify(session)), user.session);
  await page.goto(path);
}

export async function signInThroughPopup(page: Page, username: string) {
  const popupPromise = page.waitForEvent("popup");
  await pressButton(page, "Sign in");
  const popup = await popupPromise;
  await popup.getByLabel("Or any other username").fill(username);
  await popup.getByRole("button", { name: "Continue" }).click({ noWaitAfter: true });
}

/** Screens below the current one stay in the page, so locators have to skip what is hidden. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function chooseOption(page: Page, name: string) {
  await page.getByRole("radio", { name, exact: true }).click();
}

export async function fillField(page: Page, label: string | RegExp, text: string) {
  await page.getByRole("textbox", { name: label, exact: true }).fill(text);
}

export async function openTab(page: Page, name: string) {
  await page.getByRole("tab", { name }).click();
}

/** Airplane mode. The app's own files stay available, as they do on a phone, so the page can be reloaded. */
export async function goOffline(page: Page) {
  await page.route(`${previewUrl}/**`, async (route) => {
    const response = await fetch(route.request().url());
    await route.fulfill({
      contentType: response.headers.get("content-type") ?? undefined,
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
  // Chromium treats a page that a route served as a public site, which needs permission to call localhost.
  await page.context().grantPermissions(["local-network-access"]);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false);
}

/** Leaves API requests that match `pathPattern` unanswered. The returned function makes them, and later ones, fail with 503. */
export async function holdRequests(page: Page, pathPattern: string) {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(`${apiUrl}${pathPattern}`, (route) => failure.then(() => route.fulfill({ status: 503 })));
  return failRequests;
}

/** Waits until the device has stored `text`, so that it survives a restart. */
export async function waitUntilStored(page: Page, text: string) {
  await page.waitForFunction(
    (expectedText) => Object.values(localStorage).join().includes(expectedText),
    text,
  );
}
