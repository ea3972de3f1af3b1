/**
 * SQL for the part of one debt that is still owed. Money settles the oldest debt first, so a balance is made up of the
 * newest debts.
 */
export const stillOwed = (debtPaise: string, balancePaise: string, newerDebtsPaise: string) =>
  `max(0, min(${debtPaise}, ${balancePaise} - ${newerDebtsPaise}))`;
