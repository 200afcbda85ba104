export const feeErrorMessages = {};
