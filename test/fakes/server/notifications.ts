// UNIMPLEMENTED
export const notificationHandlers = [];
