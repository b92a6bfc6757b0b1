import { capitalizeText, cleanCompanyName, cleanText } from "../text.ts";

/** Catalogue remarks and grading terms that do not help to choose a food, with their replacements. */
const PHRASE_REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/,? ?\((includes|include|formerly|may contain) [^)]*\)/gi, ""],
  [/, (broilers? or fryers?|variety meats and by-products|all (grades|classes|areas))(?=,|$)/g, ""],
  [
    /, (fluid|mixed species|year round average|all (commercial )?varieties|commercial(ly prepared)?)(?=,|$)/g,
    "",
  ],
  [/, (NFS|NS as to [^,]*|mature seeds|salad or cooking)(?=,|$)/g, ""],
  [/^(Pork|Beef|Lamb), (fresh|domestic),/, "$1,"],
  [/, \d+ grams protein per 8 (ounce|oz)/, ""],
  [/^Beef, ((?:[^,]+, )?)([^,]+),? steak,/, "Beef $2 steak, $1"],
  [/^Cereals, oats, (regular and quick( and instant)?|(instant))/, "Oatmeal, $3"],
  [/^Pork, cured, (bacon|ham)\b/, "$1"],
  [/separable lean/, "lean"],
  [/trimmed to ([\d/]+) ?" ?fat/, '$1" trim'],
  [/boiled, drained/, "boiled"],
  [/^CAMPBELL Soup Company, (CAMPBELL'S|PACE|PREGO|SWANSON),? /i, "$1, "],
  [/^CAMPBELL Soup Company, /i, ""],
  [/^Cereals,? ready-to-eat/, "Cereal"],
  [/^Babyfood/, "Baby food"],
  [/^Ice creams/, "Ice cream"],
  [/^Soymilk/, "Soy milk"],
];

/** First segments that only name a section of the catalogue: "Nuts, almonds". */
const CATEGORY_PATTERN =
  /^(Alcoholic beverages?|Beverages?|Candies|Carbonated beverages?|Cereals?|Crustaceans|Fast foods?|Fish|Frozen novelties|Game meat|Leavening agents|Melons|Mollusks|Nuts|Poultry food products|Sandwiches and burgers|Seeds|Snacks|Spices|Tomato products)$/i;

/** Nouns that follow their kind in everyday English: "Cheese, cheddar" is "Cheddar cheese". */
const TRAILING_NOUN_PATTERN =
  /^(Beans|Bread|Cake|Cheese|Cookies|Crackers|Gravy|Lettuce|Muffins|Noodles|Oil|Pie|Rice|Salad dressing|Sauce|Sausage|Soup|Squash|Sugars?|Syrups?|Vinegar|Yogurt)$/;
const KIND_PATTERN =
  /^(?!with|made|dry|canned|frozen|plain|raw|cooked|prepared|ready|low|reduced|from)[\w'-]+( [\w'-]+){0,2}$/;

/** Nouns that precede their part: "Chicken, breast" is "Chicken breast". */
const ANIMAL_PATTERN = /^(Beef|Chicken|Duck|Egg|Lamb|Pork|Turkey|Veal)$/;
const PART_PATTERN =
  /^(breast|brisket|chuck|drumstick|flank|heart|leg|liver|loin|rib|round|shoulder|tenderloin|thigh|top sirloin|white|wing|yolk)$/;

/** USDA writes brand names, and a few abbreviations, in capitals. */
const BRAND_WORD = String.raw`(?!(?:ARA|BBQ|DHA|NFS|NLEA|RTE|USDA?)\b)(?:Mc)?[A-Z][A-Z'.&-]{2,}`;
const BRAND_WORD_PATTERN = new RegExp(String.raw`\b${BRAND_WORD}`);
const LEADING_BRAND_PATTERN = new RegExp(String.raw`^${BRAND_WORD}(?: [A-Z'.&-]+(?= |$))*(?= |$)`);

interface ParsedDescription {
  name: string;
  brand: string;
  /** The catalogue section that was removed from the name. */
  category: string;
  isBranded: boolean;
}

function reorderSegments(segments: string[]): string[] {
  const [noun = "", modifier = "", ...details] = segments;
  if (ANIMAL_PATTERN.test(noun) && PART_PATTERN.test(modifier)) {
    return [`${noun} ${modifier}`, ...details];
  }
  const isKindOfNoun = TRAILING_NOUN_PATTERN.test(noun) && KIND_PATTERN.test(modifier);
  if (isKindOfNoun || (ANIMAL_PATTERN.test(noun) && /^ground$/i.test(modifier))) {
    const lowercaseNoun = noun.toLowerCase();
    return [
      modifier.toLowerCase().includes(lowercaseNoun) ? modifier : `${modifier} ${lowercaseNoun}`,
      ...details,
    ];
  }
  return segments;
}

/** Splits off a brand that starts the description, unless it is the product's only name: "Candies, TWIX, mini". */
function extractBrand(segments: string[], hasCategory: boolean): { brand: string; segments: string[] } {
  const [firstSegment = "", ...laterSegments] = segments;
  const brand = LEADING_BRAND_PATTERN.exec(firstSegment)?.[0] ?? "";
  const nameSegments = [firstSegment.slice(brand.length).trim(), ...laterSegments].filter(Boolean);
  const isProductName = hasCategory && (brand !== firstSegment || !/^[A-Z\d]/.test(nameSegments[0] ?? ""));
  return isProductName || nameSegments.length === 0
    ? { brand: "", segments }
    : { brand, segments: nameSegments };
}

/** Turns a catalogue description such as "Chicken, broilers or fryers, breast, raw" into "Chicken breast, raw". */
export function parseDescription(description: string, manufacturer = ""): ParsedDescription {
  const text = PHRASE_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    cleanText(description),
  );
  const allSegments = text
    .split(/[,;] (?![^(]*\))/)
    .map((segment) => segment.trim())
    .filter(Boolean);
  const category = (allSegments.length > 1 && CATEGORY_PATTERN.exec(allSegments[0] ?? "")?.[0]) || "";
  const { brand, segments } = extractBrand(allSegments.slice(category ? 1 : 0), category !== "");
  return {
    name: capitalizeText(reorderSegments(segments).join(", ")),
    brand: brand || cleanCompanyName(manufacturer),
    category,
    isBranded: manufacturer !== "" || BRAND_WORD_PATTERN.test(text),
  };
}
