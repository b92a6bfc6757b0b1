/** Unwraps the body of a generated client call. */
export async function readBody<Body>(request: Promise<{ data: Body }>): Promise<Body> {
  return (await request).data;
}
