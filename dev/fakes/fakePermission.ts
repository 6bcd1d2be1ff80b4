import type { PermissionStatus } from "@/services/permissionStatus";

export interface FakePermission {
  status: PermissionStatus;
  /** What the user answers to the system prompt. */
  promptAnswer: "granted" | "denied";
  getStatus: () => Promise<PermissionStatus>;
  requestStatus: () => Promise<PermissionStatus>;
}

export function createFakePermission(): FakePermission {
  const permission: FakePermission = {
    status: "granted",
    promptAnswer: "granted",
    getStatus: () => Promise.resolve(permission.status),
    requestStatus() {
      if (permission.status === "undetermined") permission.status = permission.promptAnswer;
      return permission.getStatus();
    },
  };
  return permission;
}
