export const translateMessages = {};
