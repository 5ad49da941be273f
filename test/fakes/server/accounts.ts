// UNIMPLEMENTED
export const accountHandlers = [];
