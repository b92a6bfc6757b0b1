import { type AxiosInstance, type AxiosResponse, isAxiosError } from "axios";
import { endSession, getSession, saveSession } from "@/services/session/sessionStore";
import { getErrorBody, getErrorStatus } from "./errors";
import { refreshSession, type Session } from "./generated";

declare module "axios" {
  interface InternalAxiosRequestConfig {
    /** The user who was signed in when the request was first sent. */
    userId?: string;
    isRetryAfterRefresh?: boolean;
  }
}

let sharedRefresh: Promise<void> | undefined;

async function refreshTokens({ refreshToken }: Session): Promise<void> {
  const isCurrentSession = (): boolean => getSession()?.refreshToken === refreshToken;
  try {
    const { data } = await refreshSession({ body: { refreshToken } });
    if (isCurrentSession()) {
      await saveSession(data);
    }
  } catch (error) {
    if (getErrorStatus(error) !== 401) {
      throw error;
    }
    if (isCurrentSession()) {
      await endSession("expired");
    }
  } finally {
    sharedRefresh = undefined;
  }
}

/** Answers a 401 with one shared refresh and one retry, and ends the session when either is rejected. */
async function recoverFromUnauthorized(instance: AxiosInstance, error: unknown): Promise<AxiosResponse> {
  const config = isAxiosError(error) ? error.config : undefined;
  const session = getSession();
  if (
    getErrorStatus(error) !== 401 ||
    !config?.headers.Authorization ||
    !session ||
    session.userId !== config.userId
  ) {
    throw error;
  }
  const isAccountDeleted = getErrorBody(error)?.code === "account_deleted";
  if (isAccountDeleted || config.isRetryAfterRefresh) {
    await endSession(isAccountDeleted ? "accountDeleted" : "expired");
    throw error;
  }
  // A request that was sent with an older token needs no further refresh.
  if (config.headers.Authorization === `Bearer ${session.accessToken}`) {
    sharedRefresh ??= refreshTokens(session);
    await sharedRefresh;
  }
  const refreshedSession = getSession();
  if (refreshedSession?.userId !== session.userId) {
    throw error;
  }
  config.headers.Authorization = `Bearer ${refreshedSession.accessToken}`;
  config.isRetryAfterRefresh = true;
  return instance.request(config);
}

export function addAuthenticationInterceptors(instance: AxiosInstance): void {
  instance.interceptors.request.use((config) => {
    config.userId ??= getSession()?.userId;
    return config;
  });
  instance.interceptors.response.use(undefined, (error: unknown) => recoverFromUnauthorized(instance, error));
}
