export const weatherTasks = {};
