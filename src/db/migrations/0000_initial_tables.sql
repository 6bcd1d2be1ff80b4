CREATE TABLE `climbs` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`created_at` text NOT NULL,
	`utc_offset_min` integer NOT NULL,
	`route_type` text NOT NULL,
	`slope_deg` real NOT NULL,
	`rope_length_m` real NOT NULL,
	`rappel_rigging` text NOT NULL,
	`planned_height_m` real,
	`planned_pitches` integer,
	`body_kg` real,
	`start_pressure_hpa` real NOT NULL,
	`status` text NOT NULL,
	`revision` integer NOT NULL,
	`cloud_id` text,
	`cloud_synced_at` text,
	`shared_from` integer NOT NULL,
	`trim_start_t` integer,
	`trim_end_t` integer,
	`drift_correction_m` real NOT NULL,
	`pitch_mark_times` text NOT NULL,
	`detection_settings` text NOT NULL,
	`note` text NOT NULL,
	`pitch_annotations` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `climbs_created_at` ON `climbs` (`created_at`);--> statement-breakpoint
CREATE UNIQUE INDEX `climbs_one_unfinished` ON `climbs` ((status <> 'finished')) WHERE status <> 'finished';--> statement-breakpoint
CREATE TABLE `samples` (
	`climb_id` text NOT NULL,
	`t` integer NOT NULL,
	`pressure_hpa` real NOT NULL,
	`height_m` real NOT NULL,
	`lat` real,
	`lon` real,
	`gps_acc_m` real,
	PRIMARY KEY(`climb_id`, `t`),
	FOREIGN KEY (`climb_id`) REFERENCES `climbs`(`id`) ON UPDATE no action ON DELETE cascade
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `segments` (
	`climb_id` text NOT NULL,
	`id` integer NOT NULL,
	`type` text NOT NULL,
	`start_t` integer NOT NULL,
	`end_t` integer NOT NULL,
	`start_height_m` real NOT NULL,
	`end_height_m` real NOT NULL,
	`slope_deg` real,
	`pitch_no` integer,
	`rappel_no` integer,
	`manual` integer NOT NULL,
	PRIMARY KEY(`climb_id`, `id`),
	FOREIGN KEY (`climb_id`) REFERENCES `climbs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `summaries` (
	`climb_id` text PRIMARY KEY NOT NULL,
	`summary` text NOT NULL,
	`profile` text NOT NULL,
	FOREIGN KEY (`climb_id`) REFERENCES `climbs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `cloud_accounts` (
	`key` text PRIMARY KEY NOT NULL,
	`is_generated` integer NOT NULL,
	`is_acknowledged` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `shares` (
	`code` text PRIMARY KEY NOT NULL,
	`climb_id` text NOT NULL,
	`account_key` text NOT NULL,
	`expires_at` text NOT NULL,
	`has_track` integer NOT NULL,
	`has_body_weight` integer NOT NULL,
	`is_revocation_pending` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_notices` (
	`climb_id` text NOT NULL,
	`kind` text NOT NULL,
	`climb_name` text NOT NULL,
	PRIMARY KEY(`climb_id`, `kind`)
);
--> statement-breakpoint
CREATE TABLE `sync_states` (
	`climb_id` text PRIMARY KEY NOT NULL,
	`synced_etag` text,
	`synced_revision` integer,
	`version_hashes` text NOT NULL,
	`unconfirmed_etags` text NOT NULL,
	FOREIGN KEY (`climb_id`) REFERENCES `climbs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`climb_id` text PRIMARY KEY NOT NULL,
	`scope` text NOT NULL,
	`known_etags` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recordings` (
	`climb_id` text PRIMARY KEY NOT NULL,
	`pause_times` text NOT NULL,
	`reference_plan` text,
	FOREIGN KEY (`climb_id`) REFERENCES `climbs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `route_presets` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`name` text NOT NULL,
	`route_type` text NOT NULL,
	`slope_deg` real NOT NULL,
	`rope_length_m` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`overrides` text NOT NULL
);
