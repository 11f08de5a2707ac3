export const MAX_PDF_BYTE_COUNT = 20 * 1024 * 1024;

const fileErrorCodes = [
  'pdf_too_large',
  'pdf_too_many_pages',
  'pdf_too_many_scanned_pages',
  'pdf_password_protected',
  'pdf_damaged',
  'no_rooms',
  'file_unreadable',
  'storage_full',
] as const;

/** `unavailable` is the only failure after which the same file is worth sending again. */
export type ImportErrorCode = (typeof fileErrorCodes)[number] | 'unavailable';

export function toImportErrorCode(code: string | null): ImportErrorCode {
  return fileErrorCodes.find((knownCode) => knownCode === code) ?? 'unavailable';
}
