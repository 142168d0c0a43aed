export const toolsMessages = {};
