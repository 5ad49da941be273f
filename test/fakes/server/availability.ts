// UNIMPLEMENTED
export const availabilityHandlers = [];
