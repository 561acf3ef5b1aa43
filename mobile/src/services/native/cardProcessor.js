/**
 * The card processor's client SDK. This release has no processor, so screens say that paying in
 * the app is unavailable. docs/payments.md lists the methods that an adapter adds.
 */
export const cardProcessor = { isAvailable: false, isWalletAvailable: false };
