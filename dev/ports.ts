export const apiPort = Number(process.env.PORT ?? 4000);
export const identityProviderPort = apiPort + 1;
export const previewPort = apiPort + 2;
