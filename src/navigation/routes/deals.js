export const dealRoutes = [];
