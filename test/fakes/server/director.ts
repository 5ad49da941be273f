// UNIMPLEMENTED
export const directorHandlers = [];
