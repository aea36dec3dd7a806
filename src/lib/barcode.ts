export interface Barcode {
  /** The symbology as the camera names it, such as `qr`, `ean13` or `upc_a`. */
  type: string;
  text: string;
}

/** The AIM identifiers of Code 128, EAN/UPC, QR and Data Matrix, such as `]C1`. */
const SYMBOLOGY_IDENTIFIER = /^\][CEQd]\d/;
const RETAIL_SYMBOLOGIES = ['ean13', 'upc_a'];
const UPC_A_DIGITS = /^\d{12}$/;

export function removeSymbologyIdentifier(text: string): string {
  return text.replace(SYMBOLOGY_IDENTIFIER, '');
}

/** Removes what a scanner adds to a code: the symbology identifier and surrounding whitespace. */
export function normalizeCodeText(text: string): string {
  return removeSymbologyIdentifier(text.trim());
}

/** Returns the same value for a code on every platform: a UPC-A code becomes its 13-digit EAN form. */
export function normalizeBarcode({ type, text }: Barcode): string {
  const code = normalizeCodeText(text);
  return RETAIL_SYMBOLOGIES.includes(type) && UPC_A_DIGITS.test(code) ? `0${code}` : code;
}
