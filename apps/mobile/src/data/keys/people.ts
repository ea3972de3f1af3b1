export const peopleKeys = {};
