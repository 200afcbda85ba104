export const orderErrorMessages = {};
