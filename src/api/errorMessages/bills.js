export const billErrorMessages = {};
