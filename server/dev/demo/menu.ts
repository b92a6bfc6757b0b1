import type { FoodEntryRow } from "../../src/db/schema/foodEntries.ts";

/** USDA food numbers of the starter library. */
export const USDA_CODES = {
  almonds: "12061",
  apple: "09003",
  avocado: "09037",
  banana: "09040",
  beefPatty: "23563",
  blackBeans: "16015",
  blueberries: "09050",
  bread: "18075",
  broccoli: "11091",
  brownRice: "20037",
  chickenBreast: "05064",
  cottageCheese: "01015",
  darkChocolate: "19904",
  greenBeans: "11053",
  milk: "01079",
  oats: "20038",
  oliveOil: "04053",
  pastaSauce: "06931",
  peanutButter: "16098",
  pizza: "21299",
  porkTenderloin: "10061",
  potato: "11674",
  quinoa: "20137",
  salmon: "15237",
  scrambledEggs: "01132",
  spaghetti: "20121",
  strawberries: "09316",
  sweetPotato: "11508",
  tomatoes: "11529",
  tortilla: "18364",
  tuna: "15121",
  turkeyBreast: "05220",
  whiteRice: "20045",
  yogurt: "01117",
};

type FoodKey = keyof typeof USDA_CODES;

/** The grams of each food. */
type Dish = Partial<Record<FoodKey, number>>;

/** Any four dishes add up to about the demo login's targets. */
export const DISHES_BY_MEAL: Record<FoodEntryRow["meal"], Dish[]> = {
  breakfast: [
    { oats: 70, milk: 250, blueberries: 100, almonds: 15 },
    { scrambledEggs: 180, bread: 70, strawberries: 150 },
    { yogurt: 300, oats: 50, banana: 120 },
  ],
  lunch: [
    { chickenBreast: 160, whiteRice: 220, broccoli: 150, oliveOil: 10 },
    { turkeyBreast: 150, tortilla: 70, avocado: 70, blackBeans: 100 },
    { tuna: 160, quinoa: 250, tomatoes: 120, oliveOil: 15 },
  ],
  dinner: [
    { salmon: 190, sweetPotato: 280, greenBeans: 150 },
    { beefPatty: 150, spaghetti: 200, pastaSauce: 120 },
    { porkTenderloin: 180, potato: 300, broccoli: 150, oliveOil: 15 },
    { chickenBreast: 170, brownRice: 230, avocado: 80 },
    { pizza: 320, tomatoes: 120 },
  ],
  snacks: [
    { cottageCheese: 225, apple: 180, almonds: 20 },
    { banana: 120, peanutButter: 30, milk: 250 },
    { cottageCheese: 225, blueberries: 100, darkChocolate: 25 },
  ],
};
