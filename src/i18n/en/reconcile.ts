export const reconcile = {};
