import { handlers } from "./handlers";
import { operations } from "./operations";

test("every operation of openapi.json has a handler", () => {
  expect(
    operations.map(({ operationId }) => operationId).filter((operationId) => !handlers[operationId]),
  ).toEqual([]);
});
