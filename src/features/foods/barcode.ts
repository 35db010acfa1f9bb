/** One spelling for all forms of a code, so that a UPC-A and its EAN-13 are the same food. */
export function barcodeKey(code: string): string {
  const digits = code.replace(/\D/g, "").replace(/^0+/, "");
  return digits.padStart(digits.length <= 8 ? 8 : 13, "0");
}
