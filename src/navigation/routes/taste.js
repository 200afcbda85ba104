export const tasteRoutes = [];
