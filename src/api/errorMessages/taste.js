export const tasteErrorMessages = {};
