export const pests = {};
