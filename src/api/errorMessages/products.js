export const productErrorMessages = {};
