import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { networkInterfaces } from "node:os";
import concurrently from "concurrently";
import { apiPort, identityProviderPort, previewPort } from "./ports";
import { previewCommand } from "./previewCommand";

function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return addresses.find(({ family, internal }) => family === "IPv4" && !internal)?.address;
}

if (!existsSync("server/node_modules")) {
  console.error("The server's packages are missing. Run: npm --prefix server ci");
  process.exit(1);
}

// A phone reaches the API and the identity provider under this computer's LAN address.
const host = process.env.DEV_HOST ?? findLanAddress() ?? "localhost";
const apiUrl = `http://${host}:${apiPort}`;
Object.assign(process.env, {
  DEV_HOST: host,
  // Expo needs no account and no version lookup to serve the app.
  EXPO_OFFLINE: "1",
  API_URL: apiUrl,
  OIDC_ISSUER: `http://${host}:${identityProviderPort}`,
  OIDC_CLIENT_ID: "repmark-app",
});

if (
  spawnSync("npm --silent --prefix server run dev:database", { shell: true, stdio: "inherit" }).status !== 0
) {
  process.exit(1);
}

console.log(`
  Browser preview  http://localhost:${previewPort}
  API              ${apiUrl}
  Phone            scan the QR code below with a development build
`);

concurrently(
  [
    { name: "server", command: "npm --silent --prefix server run dev", raw: false },
    previewCommand,
    { name: "phone", command: "expo start --dev-client", raw: true },
  ],
  { killOthersOn: ["failure", "success"] },
).result.catch(() => process.exit(1));
