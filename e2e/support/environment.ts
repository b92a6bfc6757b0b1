/** Apart from the ports of `npm run dev`, so that both can run at once. */
export const apiPort = Number(process.env.E2E_PORT ?? 4010);
export const previewPort = apiPort + 2;

export const apiUrl = `http://localhost:${apiPort}`;
export const issuerUrl = `http://localhost:${apiPort + 1}`;
export const previewUrl = `http://localhost:${previewPort}`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? "postgres://repmark:repmark@localhost:5432");
databaseUrl.pathname = `repmark_e2e_${apiPort}`;

/** Dropped and created again for each run. */
export const e2eDatabaseUrl = databaseUrl.href;
