// UNIMPLEMENTED
export const noteHandlers = [];
