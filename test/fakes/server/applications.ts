// UNIMPLEMENTED
export const applicationHandlers = [];
