import { TEST_LOGINS } from "../testLogins.ts";

const STYLES = `
  :root { color-scheme: light dark; --text: light-dark(#191714, #f5f3ee); --background: light-dark(#f5f3ee, #131211); }
  * { box-sizing: border-box; }
  body { max-width: 420px; margin: 0 auto; padding: 32px 16px; font: 16px/1.4 system-ui, sans-serif; color: var(--text); background: var(--background); }
  h1 { margin: 0; font-size: 28px; }
  p, small, label { color: light-dark(#635e56, #aba59b); }
  form { display: grid; gap: 8px; margin-top: 24px; }
  button, input { min-height: 52px; padding: 10px 16px; border-radius: 12px; font: inherit; color: inherit; background: light-dark(#fff, #1e1c1a); }
  button { display: grid; border: 1px solid light-dark(#e4e0d8, #302d2a); text-align: left; cursor: pointer; }
  input { border: 1px solid #8a847a; }
  .primary { place-items: center; font-weight: 600; color: var(--background); background: var(--text); }
`;

export function renderLoginPage(): string {
  const loginButtons = TEST_LOGINS.map(
    ({ username, description }) =>
      `<button name="username" value="${username}"><strong>${username}</strong><small>${description}</small></button>`,
  );
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Sign in to Repmark</title>
  <style>${STYLES}</style>
  <h1>Sign in to Repmark</h1>
  <p>This is the development sign-in. Pick a test login; none has a password.</p>
  <form method="post">${loginButtons.join("")}</form>
  <form method="post">
    <label for="username">Or any other username</label>
    <input id="username" name="username" required maxlength="100" autocapitalize="none" autocomplete="off" />
    <button class="primary">Continue</button>
  </form>
</html>`;
}
