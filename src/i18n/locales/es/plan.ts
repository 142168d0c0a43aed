export const planMessages = {};
