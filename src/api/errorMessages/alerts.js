export const alertErrorMessages = {};
