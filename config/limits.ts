/** The server refuses longer values. */
export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 20_000;
