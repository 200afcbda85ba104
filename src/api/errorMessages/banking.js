export const bankingErrorMessages = {};
