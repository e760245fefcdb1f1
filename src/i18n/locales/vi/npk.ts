export const npk = {};
