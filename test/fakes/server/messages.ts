// UNIMPLEMENTED
export const messageHandlers = [];
