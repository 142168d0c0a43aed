export const paywallMessages = {};
