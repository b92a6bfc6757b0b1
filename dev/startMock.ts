import concurrently from "concurrently";
import { startMockApi } from "./mock-api/server";
import { apiPort, previewPort } from "./ports";
import { previewCommand } from "./previewCommand";

async function startPreviewWithMockApi(): Promise<void> {
  const { url } = await startMockApi(apiPort);
  console.log(`\n  Browser preview  http://localhost:${previewPort}\n  Mock API         ${url}\n`);
  await concurrently([previewCommand]).result.finally(() => process.exit());
}

void startPreviewWithMockApi();
