export const MAX_AMOUNT_MINOR = 9_999_999_999_999;
export const MAX_QUANTITY = 9999;
export const MAX_NAME_LENGTH = 80;
export const MAX_TITLE_LENGTH = 100;
export const MAX_NOTE_LENGTH = 5000;
export const MAX_ATTACHMENT_COUNT = 10;

export const FREE_TIER_LIMITS = { people: 3, openEntries: 10 };

export const PAGE_SIZE = 40;
