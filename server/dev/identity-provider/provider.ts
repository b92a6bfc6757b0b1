import { generateKeyPairSync, randomUUID } from "node:crypto";
import express, { type Express } from "express";
import Provider from "oidc-provider";
import { z } from "zod";
import { renderLoginPage } from "./loginPage.ts";

const HOUR_S = 3600;

const loginFormSchema = z.object({ username: z.string().trim().toLowerCase().min(1).max(100) });

/** An OpenID provider for development and tests. It signs in any username without a password. */
export function createLocalIdentityProvider(issuer: string, clientId: string): Express {
  const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const provider = new Provider(issuer, {
    clients: [
      {
        client_id: clientId,
        application_type: "native",
        token_endpoint_auth_method: "none",
        // A loopback redirect of a native client matches every port.
        redirect_uris: ["app.repmark://auth-callback", "http://localhost/auth-callback"],
      },
    ],
    jwks: { keys: [privateKey.export({ format: "jwk" })] },
    cookies: { keys: [randomUUID()] },
    features: { devInteractions: { enabled: false } },
    ttl: { AccessToken: HOUR_S, Grant: HOUR_S, IdToken: HOUR_S, Interaction: HOUR_S, Session: HOUR_S },
    clientBasedCORS: () => true,
    findAccount: (_context, accountId) => ({ accountId, claims: () => ({ sub: accountId }) }),
  });

  const app = express();
  app.get("/interaction/:uid", (_request, response) => {
    response.send(renderLoginPage());
  });
  app.post("/interaction/:uid", express.urlencoded(), async (request, response) => {
    const form = loginFormSchema.safeParse(request.body);
    if (!form.success) {
      response.status(422).send(renderLoginPage());
      return;
    }
    const accountId = form.data.username;
    const grant = new provider.Grant({ accountId, clientId });
    grant.addOIDCScope("openid");
    await provider.interactionFinished(request, response, {
      login: { accountId },
      consent: { grantId: await grant.save() },
    });
  });
  app.use(provider.callback());
  return app;
}
