export const feeRoutes = [];
