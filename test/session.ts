import AsyncStorage from "@react-native-async-storage/async-storage";
import { loadSession, saveSession } from "@/services/session/sessionStore";
import { issueSession } from "../dev/mock-api/handlers/account";
import { SAMPLE_USER_ID } from "./builders";
import { mockApi } from "./mockApi";

export async function signIn(userId = SAMPLE_USER_ID) {
  await loadSession(AsyncStorage);
  await saveSession(issueSession(mockApi.store, userId));
}
