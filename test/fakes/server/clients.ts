// UNIMPLEMENTED
export const clientHandlers = [];
