import { execSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const MAX_BYTECODE_BYTES = 8_000_000;
const TOOLING_PATH_PATTERN = /^\/?(dev|test|e2e|server)\//;

/** A release configuration. Nothing connects to these addresses. */
const RELEASE_SETTINGS = {
  API_URL: "https://api.example.com",
  OIDC_ISSUER: "https://id.example.com",
  OIDC_CLIENT_ID: "repmark-app",
};

/** Returns what is wrong with the platform's exported bundle. */
function findProblems(platform: string): string[] {
  const directory = path.join("dist/_expo/static/js", platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith(".hbc"));
  if (!bundleName) {
    return [`${directory} holds no Hermes bytecode.`];
  }
  const bundlePath = path.join(directory, bundleName);
  const byteCount = statSync(bundlePath).size;
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")) as { sources: string[] };
  console.log(`${platform}: ${byteCount} bytes of bytecode from ${sources.length} modules`);

  const problems = sources
    .filter((source) => TOOLING_PATH_PATTERN.test(source))
    .map((source) => `The ${platform} bundle contains ${source}.`);
  if (!sources.some((source) => /^\/?src\//.test(source))) {
    problems.push(`The ${platform} source map has no path under src/, so its paths cannot be checked.`);
  }
  if (byteCount > MAX_BYTECODE_BYTES) {
    problems.push(`The ${platform} bundle has ${byteCount} bytes, and the limit is ${MAX_BYTECODE_BYTES}.`);
  }
  return problems;
}

execSync("expo export --platform ios --platform android --source-maps", {
  stdio: "inherit",
  env: { ...process.env, ...RELEASE_SETTINGS },
});

for (const problem of ["ios", "android"].flatMap(findProblems)) {
  console.error(problem);
  process.exitCode = 1;
}
