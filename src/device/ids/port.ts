/** A UUID of version 7: later ids sort later, so tables grow at their end. */
export type NewId = () => string;
