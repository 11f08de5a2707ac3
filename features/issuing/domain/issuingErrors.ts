/** The refusals of the payment and issue routes that repeating the request cannot fix. */
const finalErrorCodes = [
  'insufficient_balance',
  'payment_required',
  'report_not_signed',
  'snapshot_changed',
  'snapshot_invalid',
  'media_damaged',
  'not_found',
] as const;

export type FinalErrorCode = (typeof finalErrorCodes)[number];

export function isFinalErrorCode(code: string): code is FinalErrorCode {
  return (finalErrorCodes as readonly string[]).includes(code);
}
