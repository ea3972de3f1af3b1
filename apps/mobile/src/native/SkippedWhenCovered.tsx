/** A phone takes a covered screen off the display by itself. */
export { Fragment as SkippedWhenCovered } from 'react';
