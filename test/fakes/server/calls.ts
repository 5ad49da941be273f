// UNIMPLEMENTED
export const callHandlers = [];
