export const taskErrorMessages = {};
