// Arabic and Persian keypads type their own digits, each block starting at a multiple of 16.
const toWesternDigit = (digit: string) => String(digit.charCodeAt(0) % 16);

/**
 * Reads a typed number with either decimal separator, since keypads offer only the region's.
 * A third decimal gives null: "1,000" might mean one or a thousand.
 */
export function parseNumber(typed: string): number | null {
  const text = typed
    .trim()
    .replace(/[٠-٩۰-۹]/g, toWesternDigit)
    .replace(/[,٫]/, ".");
  return /^(\d+(\.\d{0,2})?|\.\d{1,2})$/.test(text) ? Number(text) : null;
}
