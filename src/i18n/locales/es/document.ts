export const documentMessages = {};
