import type { Database } from "@/db/database";
import type { AppServices } from "@/services/appServices";
import type { CloudClient, Share } from "@/services/cloud/cloudClient";

export interface CloudDependencies extends Pick<
  AppServices,
  "clock" | "cloudClient" | "randomSource"
> {
  database: Database;
  /** Called after the stored climbs with these ids were inserted or replaced. */
  onClimbsStored: (climbIds: string[]) => void;
  /** Called after a conflict has moved the local version to a copy. */
  onConflict: (copyName: string) => void;
}

/** The dependencies of the requests of one registered account. */
export interface CloudSession extends CloudDependencies {
  cloudClient: CloudClient;
  key: string;
}

export interface CloudAccount {
  /** 32 lowercase hexadecimal characters. */
  key: string;
  /** False for a typed key. The app never registers one, so a typo can't create an account. */
  isGenerated: boolean;
  /** True once the user has typed the key, or was asked to keep it. */
  isAcknowledged: boolean;
}

/** The last version that the phone and the cloud both had. */
export interface SyncedVersion {
  syncedEtag: string;
  /** The revision on this phone. */
  syncedRevision: number;
  versionHashes: string[];
}

/** The `synced` fields are null until the first sync. */
export interface SyncState {
  climbId: string;
  syncedEtag: string | null;
  syncedAt: string | null;
  /** Those of the last package that this phone downloaded or tried to upload. */
  versionHashes: string[];
  /** ETags of the uploads since the last sync. The server may have stored any of them. */
  unconfirmedEtags: string[];
  /** True if the climb was edited since the last sync, or has never been synced. */
  isUploadPending: boolean;
}

/** `phone` keeps the cloud copy. `cloud` is a pending deletion of the cloud copy. */
export type DeletionScope = "phone" | "cloud";

export interface Tombstone {
  climbId: string;
  scope: DeletionScope;
  /** The versions that this phone had. No other version may be deleted. */
  knownEtags: string[];
}

/** The optional personal data in a share's snapshot. */
export interface ShareContents {
  hasTrack: boolean;
  hasBodyWeight: boolean;
}

export interface SharePackage extends ShareContents {
  gzipBytes: Uint8Array;
}

export interface StoredShare extends Share, ShareContents {
  climbId: string;
  /** The owner of the share, which can still revoke it after the phone's key changes. */
  accountKey: string;
  isRevocationPending: boolean;
}

export type SyncNoticeKind = "conflict" | "deletionRefused";

/** An outcome of a sync that is shown until the user dismisses it. */
export interface SyncNotice {
  climbId: string;
  kind: SyncNoticeKind;
  /** The name of the copy after a conflict, and of the cloud version after a refused deletion. */
  climbName: string;
}
