export const shoppingRoutes = [];
