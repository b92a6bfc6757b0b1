/** Development uses three consecutive ports: the API, the identity provider, and this preview. */
export const apiUrl = `http://localhost:${Number(window.location.port) - 2}`;
