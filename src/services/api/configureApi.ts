import { create } from "axios";
import { getSession } from "@/services/session/sessionStore";
import { addAuthenticationInterceptors } from "./authentication";
import { addConnectivityInterceptor } from "./connectivity";
import { client } from "./generated/client.gen";
import { REQUEST_TIMEOUT_MS } from "./networkPolicy";

/** Points the generated client at the server. Call it once, before the first request. */
export function configureApi(apiUrl: string): void {
  const instance = create({ timeout: REQUEST_TIMEOUT_MS });
  addConnectivityInterceptor(instance);
  addAuthenticationInterceptors(instance);
  client.setConfig({
    axios: instance,
    baseURL: apiUrl.replace(/\/$/, ""),
    auth: () => getSession()?.accessToken,
  });
}
