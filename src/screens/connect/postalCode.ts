export const POSTAL_CODE_ERROR = 'Enter a 5-digit ZIP code.';

export const POSTAL_CODE_FIELD_PROPS = {
  label: 'ZIP code',
  inputMode: 'numeric',
  autoComplete: 'postal-code',
  maxLength: 10,
  helperText: 'Buyers see the city you ship from, not your address.',
} as const;

/** Returns the trimmed ZIP or ZIP+4 code, or null when `text` is neither. */
export function parsePostalCode(text: string): string | null {
  const postalCode = text.trim();
  return /^\d{5}(-\d{4})?$/.test(postalCode) ? postalCode : null;
}
