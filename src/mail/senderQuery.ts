/**
 * Gmail's search syntax has no escape character, so this is an allowlist. The
 * first character is restricted further because a leading `-` negates a term.
 */
const QUOTABLE_ADDRESS =
  /^[\p{L}\p{N}_][\p{L}\p{M}\p{N}_.+=&'#$%/!~-]*@[\p{L}\p{M}\p{N}_.-]+$/u;

/** RFC 5321, section 4.5.3.1.3. */
const MAX_ADDRESS_LENGTH = 254;

/** Returns null when `address` cannot be quoted safely. */
export const buildSenderQuery = (address: string): string | null =>
  address.length <= MAX_ADDRESS_LENGTH && QUOTABLE_ADDRESS.test(address)
    ? `from:"${address}"`
    : null;
