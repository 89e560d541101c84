export const satelliteTasks = {};
