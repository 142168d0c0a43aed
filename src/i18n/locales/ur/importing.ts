export const importingMessages = {};
