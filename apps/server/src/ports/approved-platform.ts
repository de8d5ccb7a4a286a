export type ApprovedPlatform = object;
