export const shiftChanges = {};
