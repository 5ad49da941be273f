// UNIMPLEMENTED
export const supportHandlers = [];
