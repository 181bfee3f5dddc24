/** The longest address that SMTP carries (RFC 5321). */
export const EMAIL_MAX_LENGTH = 254;
export const DISPLAY_NAME_MIN_LENGTH = 2;
export const DISPLAY_NAME_MAX_LENGTH = 40;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MIN = 10;
export const SIGN_IN_CODE_MAX_ATTEMPTS = 5;
export const SESSION_IDLE_TIMEOUT_DAYS = 90;

/** The window of the five rate limits below. */
export const SIGN_IN_LIMIT_WINDOW_S = 3600;
export const CODE_REQUESTS_PER_EMAIL = 5;
export const FAILED_ATTEMPTS_PER_EMAIL = 10;
/** Mobile carriers put many users behind one IP address, so only abuse has a low limit. */
export const CODE_REQUESTS_PER_IP = 2000;
export const UNUSED_CODES_PER_IP = 100;
export const FAILED_ATTEMPTS_PER_IP = 300;

export const DATA_EXPORTS_PER_HOUR = 5;
