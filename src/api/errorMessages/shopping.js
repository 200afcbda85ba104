export const shoppingErrorMessages = {};
