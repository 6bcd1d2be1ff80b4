/** `undetermined` until the user has answered the system prompt. */
export type PermissionStatus = "granted" | "denied" | "undetermined";
