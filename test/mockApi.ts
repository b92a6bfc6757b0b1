import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { configureApi } from "@/services/api/configureApi";
import { client } from "@/services/api/generated/client.gen";
import { useSessionStore } from "@/services/session/sessionStore";
import type { OperationId } from "../dev/mock-api/handler";
import { type MockApi, startMockApi } from "../dev/mock-api/server";

/** Importing this module gives a test file a mock API, and resets it and the device's storage before each test. */
export let mockApi: MockApi;

beforeAll(async () => {
  mockApi = await startMockApi();
  configureApi(mockApi.url);
  client.setConfig({ adapter: "http" });
});

beforeEach(async () => {
  mockApi.reset();
  await AsyncStorage.clear();
  useSessionStore.setState(useSessionStore.getInitialState());
  onlineManager.setOnline(true);
});

afterAll(() => mockApi.close());

export function getRequests(operationId: OperationId) {
  return mockApi.requests.filter((request) => request.operationId === operationId);
}

export function disconnectServer() {
  mockApi.faults = [{ drop: "request" }];
}

export function reconnectServer() {
  mockApi.faults = [];
  onlineManager.setOnline(true);
}
