export const receiptRoutes = {};
