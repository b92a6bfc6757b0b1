import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { createMeasure, listMeasures, type MeasureInput } from "@/services/api/generated";
import { getToday } from "@/utils/dates";
import type { TestUser } from "./users";

export async function addMeasure({ client }: TestUser, overrides: Partial<MeasureInput>) {
  await createMeasure({ client, body: { id: randomUUID(), measuredOn: getToday(), ...overrides } });
}

export async function getStoredMeasures({ client }: TestUser) {
  const { data } = await listMeasures({ client });
  return data.items;
}

export function getChart(page: Page) {
  return page.getByRole("img", { name: /chart/ });
}
