export const experts = {};
