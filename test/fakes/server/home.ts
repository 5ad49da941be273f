// UNIMPLEMENTED
export const homeHandlers = [];
