export const entriesRoutes = {};
