/** A unit that the user reads and types. The server stores kilograms and centimetres. */
export interface Unit {
  symbol: string;
  /** How many stored units one of this unit is. */
  storedValue: number;
}

type UnitSystem = "metric" | "imperial";

export const MASS_UNITS: Record<UnitSystem, Unit> = {
  metric: { symbol: "kg", storedValue: 1 },
  imperial: { symbol: "lb", storedValue: 0.45359237 },
};

export const LENGTH_UNITS: Record<UnitSystem, Unit> = {
  metric: { symbol: "cm", storedValue: 1 },
  imperial: { symbol: "in", storedValue: 2.54 },
};

export function convertToStored(value: number, unit: Unit): number {
  return Math.round(value * unit.storedValue * 10_000) / 10_000;
}

export function convertFromStored(value: number, unit: Unit): number {
  return value / unit.storedValue;
}

/** "82.5 kg", "21.5%", or `text` alone without a symbol. */
export function appendUnit(text: string, symbol = ""): string {
  return symbol === "" || symbol === "%" ? text + symbol : `${text} ${symbol}`;
}
