/** Input limits. `firestore.rules` repeats those that it enforces. */

export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_TRIP_NAME_LENGTH = 60;
export const MAX_TITLE_LENGTH = 80;
export const MAX_PLACE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 500;
export const MAX_VPA_LENGTH = 100;
export const MAX_UPI_REFERENCE_LENGTH = 35;

/** Counts the start date and the end date. */
export const MAX_TRIP_DAY_COUNT = 60;
export const MAX_PARTICIPANT_COUNT = 50;
/** Exceeds MAX_PARTICIPANT_COUNT because an expense keeps the shares of members who left. */
export const MAX_SHARE_COUNT = 100;
export const MAX_EXPENSE_COUNT = 5_000;
export const MAX_RECEIPT_COUNT = 5;

export const MIN_EXPENSE_MAJOR = 1;
export const MAX_EXPENSE_MAJOR = 10_000_000;
/** Upper bound of any stored amount: the sum of MAX_EXPENSE_COUNT maximal expenses. */
export const MAX_AMOUNT_MINOR = MAX_EXPENSE_COUNT * MAX_EXPENSE_MAJOR * 100;
