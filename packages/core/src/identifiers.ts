export type IdType = 'ctg' | 'plate';

export const TAXPAYER_ID_LENGTH = 11;

// Whitespace, dots, slashes, dashes, the minus sign and invisible format characters.
const SEPARATORS = /[\s./\p{Pd}\u2212\p{Cf}]/gu;
const NUMBER_LABEL = /^(CUIT|CUIL|CTG)+(N[°º]|NRO|NO)?[:#]?/;
const PLATE_LABEL = /^(PATENTE|DOMINIO|PLATE):?/;
const ELEVEN_DIGITS = /^\d{11}$/;
const PLATE_PATTERN = /^([A-Z]{3}\d{3}|[A-Z]{2}\d{3}[A-Z]{2})$/;
const CHECK_DIGIT_WEIGHTS = [5, 4, 3, 2, 7, 6, 5, 4, 3, 2];

function normalizeIdentifier(input: string): string {
  return input.replace(SEPARATORS, '').toUpperCase();
}

/** Removes separators and a leading label, without validating what remains. */
export function normalizeTaxpayerId(input: string): string {
  return normalizeIdentifier(input).replace(NUMBER_LABEL, '');
}

/** Returns the 11 digits, or null if the length or the check digit is wrong. */
export function parseTaxpayerId(input: string): string | null {
  const digits = normalizeTaxpayerId(input);
  if (!ELEVEN_DIGITS.test(digits)) return null;
  const sum = CHECK_DIGIT_WEIGHTS.reduce((total, weight, index) => total + weight * Number(digits[index]), 0);
  // A result of 11 becomes 0. A result of 10 equals no digit, so the number is invalid.
  const checkDigit = (11 - (sum % 11)) % 11;
  return checkDigit === Number(digits[10]) ? digits : null;
}

/** Returns the 11 digits, or null. Waybills pad the code to 12 digits with a leading zero. */
export function parseCtg(input: string): string | null {
  const digits = normalizeIdentifier(input)
    .replace(NUMBER_LABEL, '')
    .replace(/^0(?=\d{11}$)/, '');
  return ELEVEN_DIGITS.test(digits) ? digits : null;
}

/** Returns the plate as AAA999 or AA999AA, or null. */
export function parsePlate(input: string): string | null {
  const plate = normalizeIdentifier(input).replace(PLATE_LABEL, '');
  return PLATE_PATTERN.test(plate) ? plate : null;
}

export function parseTripIdentifier(idType: IdType, input: string): string | null {
  return idType === 'ctg' ? parseCtg(input) : parsePlate(input);
}

/** Formats 20287654325 as 20-28765432-5. */
export function formatTaxpayerId(taxpayerId: string): string {
  return `${taxpayerId.slice(0, 2)}-${taxpayerId.slice(2, 10)}-${taxpayerId.slice(10)}`;
}

/** Formats AB123CD as AB 123 CD, and KLM482 as KLM 482. */
export function formatPlate(plate: string): string {
  return plate.replace(/\d+/, ' $& ').trim();
}
