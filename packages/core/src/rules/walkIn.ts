/** The customer that strangers' jobs are booked to. The id is fixed, so that phones that are offline make the same row. */
export const WALK_IN_ID = '00000000-0000-4000-8000-000000000001';

export const isWalkIn = (customerId: unknown) => customerId === WALK_IN_ID;
