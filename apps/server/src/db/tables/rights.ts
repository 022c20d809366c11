export type RightsTables = object;
