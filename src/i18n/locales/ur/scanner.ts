export const scannerMessages = {};
