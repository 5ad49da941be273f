// UNIMPLEMENTED
export const artistHandlers = [];
