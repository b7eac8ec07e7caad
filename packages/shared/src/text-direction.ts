const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export const containsRightToLeft = (text: string): boolean => RIGHT_TO_LEFT_PATTERN.test(text);
