export const MAX_PART_COUNT = 50;
export const MAX_BUILD_COUNT = 8;

export const MAX_STACK_NAME_LENGTH = 60;
export const MAX_PART_NAME_LENGTH = 40;
export const MAX_BUILD_LABEL_LENGTH = 40;
export const MAX_NOTE_LENGTH = 200;

export const MAX_MAGNITUDE = 1_000_000;
export const LENGTH_DECIMALS = 6;
export const MAX_DISPLAY_DECIMALS = 4;

export const MIN_K_FACTOR = 1;
export const MAX_K_FACTOR = 6;
export const DEFAULT_K_FACTOR = 3;
export const K_FACTOR_DECIMALS = 2;

export const MAX_SENSITIVITY = 100;
export const SENSITIVITY_DECIMALS = 4;
