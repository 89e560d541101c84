export const fireballTasks = {};
