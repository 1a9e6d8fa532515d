const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Parses a typed number with a decimal point or comma, in ASCII or full-width characters. */
export function parseDecimal(input: string): number | null {
  const normalized = input.normalize('NFKC').trim().replace(',', '.').replace('−', '-');
  return DECIMAL_PATTERN.test(normalized) ? Number(normalized) : null;
}
