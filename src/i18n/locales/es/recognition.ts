export const recognitionMessages = {};
