export const glossaryMessages = {};
