import { describe, expect, test } from "vitest";
import {
  buildFoodInput,
  createFood,
  createFoodEntry,
  generateBarcode,
  getProduct,
  searchFoods,
} from "../../../test/foodRequests.ts";
import { getJson } from "../../../test/requests.ts";
import { startTestServer } from "../../../test/testServer.ts";

const server = await startTestServer();
const user = await server.createUser();
const otherUser = await server.createUser();
const FIFTY_GRAMS = { quantity: 50, unit: "g" } as const;

describe("barcodes", () => {
  test("answers 404 for an unknown code, even with a wrong check digit", async () => {
    const response = await user.api.get("/foods/barcode/1234567890123").expect(404);

    expect(response.body.code).toBe("not_found");
  });

  test.each(["1234567", "12345678901", "12345678901234", "12345678901a"])(
    "rejects the code %s",
    async (code) => {
      const response = await user.api.get(`/foods/barcode/${code}`).expect(422);

      expect(response.body.fieldErrors).toEqual({ code: ["Must have 8, 12 or 13 digits"] });
    },
  );

  test.each([
    ["UPC-A", "042563008123", "EAN-13", "0042563008123"],
    ["UPC-E", "04963406", "EAN-13", "0049000006346"],
    ["UPC-A", "012000001291", "UPC-E", "01212901"],
    ["UPC-A", "142100005261", "UPC-E of number system 1", "14252611"],
    ["EAN-8", "96385074", "EAN-8", "96385074"],
    ["a wrong check digit", "4000000000001", "that code", "4000000000001"],
  ])("finds a product saved under %s %s by %s %s", async (_savedType, barcode, _scannedType, scannedCode) => {
    const food = await createFood(user, { barcode });

    const response = await otherUser.api.get(`/foods/barcode/${scannedCode}`).expect(200);

    expect(response.body).toMatchObject({ id: food.id, source: "grocery", publisher: "user" });
  });

  test("answers a duplicate with the existing food", async () => {
    const food = await createFood(user, { barcode: "036000291452" });

    const response = await otherUser.api
      .post("/foods")
      .send(buildFoodInput({ barcode: "0036000291452" }))
      .expect(409);

    expect(response.body).toMatchObject({ code: "duplicate_barcode", existingFood: { id: food.id } });
  });

  test("accepts one of several users' concurrent contributions", async () => {
    const barcode = generateBarcode();
    const contributors = await server.createUsers(6);

    const responses = await Promise.all(
      contributors.map(({ api }) => api.post("/foods").send(buildFoodInput({ barcode }))),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409, 409]);
    expect(new Set(responses.map(({ body }) => body.id ?? body.existingFood.id)).size).toBe(1);
  });
});

describe("creating a food", () => {
  test("returns the same food to concurrent replays", async () => {
    const input = buildFoodInput({ barcode: generateBarcode() });

    const responses = await Promise.all(Array.from({ length: 4 }, () => user.api.post("/foods").send(input)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 201]);
    expect(responses.map(({ body }) => body.id)).toEqual(Array(4).fill(input.id));
  });

  test("reveals nothing for the id of another user's food", async () => {
    const food = await createFood(user);

    const response = await otherUser.api
      .post("/foods")
      .send(buildFoodInput({ id: food.id }))
      .expect(409);

    expect(response.body).toEqual({ code: "id_conflict", message: expect.any(String) });
  });

  test("converts values per serving to 100 g", async () => {
    const values = { kcal: 190, proteinG: 7, carbsG: 8, fatG: 16 };

    const food = await createFood(user, {
      basis: "serving",
      servingSize: 32,
      servingLabel: "2 tbsp",
      ...values,
    });

    expect(food.nutrition).toEqual({ basis: "100g", kcal: 593.75, proteinG: 21.875, carbsG: 25, fatG: 50 });
    expect(food.servings).toEqual([{ label: "2 tbsp", size: 32 }]);
  });

  test("keeps values per serving when there is no weight", async () => {
    const food = await createFood(user, { basis: "serving", kcal: 1070 });

    expect(food.nutrition).toMatchObject({ basis: "serving", kcal: 1070 });
    expect(food.servings).toEqual([{ label: "1 serving", size: null }]);
  });

  test.each([
    ["kcal", { kcal: 901 }],
    ["kcal", { basis: "serving", servingSize: 100, kcal: 901 }],
    ["proteinG", { proteinG: -1 }],
    ["fatG", { fatG: 101 }],
    ["name", { name: " " }],
    ["name", { name: "a\0b" }],
    ["servingSize", { servingSize: 0 }],
  ] as const)("reports an invalid %s in %j", async (fieldName, overrides) => {
    const response = await user.api.post("/foods").send(buildFoodInput(overrides)).expect(422);

    expect(Object.keys(response.body.fieldErrors)).toEqual([fieldName]);
  });
});

describe("visibility", () => {
  test("finds a food without a barcode only for its creator", async () => {
    const food = await createFood(user, { name: "Zanzibar bowl" });

    expect(await searchFoods(user, "zanzibar")).toMatchObject([{ id: food.id, isPrivate: true }]);
    expect(await searchFoods(otherUser, "zanzibar")).toEqual([]);
  });

  test("marks a shared product as editable only for its contributor", async () => {
    const food = await createFood(user, { barcode: generateBarcode() });

    expect([food, await getJson(otherUser, `/foods/${food.id}`)]).toMatchObject([
      { isEditable: true },
      { isEditable: false },
    ]);
  });

  test("shows a shared product without its contributor's id", async () => {
    const food = await createFood(user, { barcode: generateBarcode() });

    const response = await otherUser.api.get(`/foods/${food.id}`).expect(200);

    expect(response.text).not.toContain(user.userId);
  });
});

describe("correcting a food", () => {
  test("shows the contributor's correction to everyone", async () => {
    const food = await createFood(user, { barcode: generateBarcode() });

    await user.api
      .patch(`/foods/${food.id}`)
      .send(buildFoodInput({ kcal: 370 }))
      .expect(200);

    expect(await getProduct(otherUser, food.barcode)).toMatchObject({ nutrition: { kcal: 370 } });
  });

  test("moves a private food to the grocery source when it gains a brand", async () => {
    const food = await createFood(user, { brand: null });

    const response = await user.api.patch(`/foods/${food.id}`).send(buildFoodInput({ brand: "Acme" }));

    expect([food.source, response.body.source]).toEqual(["common", "grocery"]);
  });

  test("rejects a correction by another user", async () => {
    const food = await createFood(user, { barcode: generateBarcode() });

    const response = await otherUser.api.patch(`/foods/${food.id}`).send(buildFoodInput()).expect(403);

    expect(response.body.code).toBe("not_author");
  });

  test("drops a last amount in grams when the food loses its weight", async () => {
    const food = await createFood(user);
    await createFoodEntry(user, { foodId: food.id, amount: FIFTY_GRAMS });

    const response = await user.api.patch(`/foods/${food.id}`).send(buildFoodInput({ basis: "serving" }));

    expect(response.body.lastAmount).toBeNull();
  });
});

describe("recent foods", () => {
  test("lists each food once, latest first, with its last amount", async () => {
    const newUser = await server.createUser();
    const [oats, rice] = [await createFood(newUser), await createFood(newUser)];
    const twoOunces = { quantity: 2, unit: "oz" } as const;
    await createFoodEntry(newUser, { foodId: oats.id, eatenOn: "2025-03-01", amount: FIFTY_GRAMS });
    await createFoodEntry(newUser, { foodId: rice.id, eatenOn: "2025-03-02", amount: FIFTY_GRAMS });
    await createFoodEntry(newUser, { foodId: oats.id, eatenOn: "2025-03-03", amount: twoOunces });
    await createFoodEntry(newUser, { quickAdd: { kcal: 100 } });

    const response = await newUser.api.get("/foods/recent").expect(200);

    expect(response.body.items).toMatchObject([
      { id: oats.id, lastAmount: twoOunces },
      { id: rice.id, lastAmount: FIFTY_GRAMS },
    ]);
  });

  test("never shows another user's last amount", async () => {
    const food = await createFood(user, { barcode: generateBarcode() });
    await createFoodEntry(user, { foodId: food.id, amount: FIFTY_GRAMS });

    expect(await getJson(otherUser, `/foods/${food.id}`)).toMatchObject({ lastAmount: null });
  });
});
