import { RuleError, type ProblemCode } from '../../problem';

/** For a change that follows from the one that was asked for. Its own refusal would speak of a row that the user never touched. */
export const refusingAs = (code: ProblemCode, change: Promise<void>) =>
  change.catch((error: unknown) => {
    throw error instanceof RuleError ? new RuleError({ code }) : error;
  });
