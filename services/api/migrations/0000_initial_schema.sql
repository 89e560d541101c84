CREATE TABLE `jobs` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`type` text NOT NULL,
	`payload` text NOT NULL,
	`queue_key` text NOT NULL,
	`deduplication_key` text,
	`priority` integer NOT NULL,
	`run_at_ms` integer NOT NULL,
	`failure_count` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `jobs_deduplicationKey_unique` ON `jobs` (`deduplication_key`);--> statement-breakpoint
CREATE INDEX `jobs_by_order` ON `jobs` (`priority`,`id`,`run_at_ms`,`queue_key`);--> statement-breakpoint
CREATE INDEX `jobs_by_queue` ON `jobs` (`queue_key`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`last_used_at_ms` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sessions_by_user` ON `sessions` (`user_id`);--> statement-breakpoint
CREATE TABLE `sign_in_codes` (
	`id` integer PRIMARY KEY NOT NULL,
	`email_hash` text NOT NULL,
	`code_hash` text NOT NULL,
	`created_at_ms` integer NOT NULL,
	`failed_attempt_count` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sign_in_codes_by_email` ON `sign_in_codes` (`email_hash`);--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`display_name` text NOT NULL,
	`created_at_ms` integer NOT NULL,
	`red_light` integer DEFAULT false NOT NULL,
	`units` text DEFAULT 'metric' NOT NULL,
	`push_token` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_email_unique` ON `users` (`email`);--> statement-breakpoint
CREATE TABLE `camera_settings` (
	`camera_id` text PRIMARY KEY NOT NULL,
	`values` text NOT NULL,
	`version` integer NOT NULL,
	`acknowledged_version` integer NOT NULL,
	`rejected_version` integer,
	FOREIGN KEY (`camera_id`) REFERENCES `cameras`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `cameras` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`created_at_ms` integer NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`elevation_m` real NOT NULL,
	`time_zone` text NOT NULL,
	`device_id` text,
	`device_token_hash` text,
	`base_url` text,
	`api_user` text,
	`encrypted_api_key` text,
	`image_url` text,
	`certificate_fingerprint` text,
	`azimuth_offset_deg` real,
	`last_seen_at_ms` integer,
	`clock_offset_ms` real,
	`shared` integer DEFAULT false NOT NULL,
	`public_page` integer DEFAULT false NOT NULL,
	`in_network` integer DEFAULT false NOT NULL,
	`slug` text,
	FOREIGN KEY (`owner_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `cameras_deviceTokenHash_unique` ON `cameras` (`device_token_hash`);--> statement-breakpoint
CREATE UNIQUE INDEX `cameras_slug_unique` ON `cameras` (`slug`);--> statement-breakpoint
CREATE INDEX `cameras_by_owner` ON `cameras` (`owner_id`);--> statement-breakpoint
CREATE TABLE `events` (
	`id` text PRIMARY KEY NOT NULL,
	`camera_id` text NOT NULL,
	`night_id` text NOT NULL,
	`type` text NOT NULL,
	`detected_type` text,
	`object_name` text,
	`confidence` real NOT NULL,
	`at_ms` integer NOT NULL,
	`start_at_ms` integer NOT NULL,
	`end_at_ms` integer NOT NULL,
	`frame_taken_at_ms` integer NOT NULL,
	`crop_key` text NOT NULL,
	`crop_box` text NOT NULL,
	`start_px` text,
	`end_px` text,
	`track` text NOT NULL,
	`magnitude` real,
	`shower_name` text,
	`fireball_id` text,
	`is_dismissed` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`camera_id`) REFERENCES `cameras`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`night_id`) REFERENCES `nights`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `events_by_camera` ON `events` (`camera_id`,`at_ms`,`id`);--> statement-breakpoint
CREATE INDEX `events_by_camera_and_type` ON `events` (`camera_id`,`is_dismissed`,`type`,`at_ms`,`id`);--> statement-breakpoint
CREATE INDEX `events_by_night` ON `events` (`night_id`,`is_dismissed`,`type`);--> statement-breakpoint
CREATE INDEX `events_by_type` ON `events` (`type`,`start_at_ms`);--> statement-breakpoint
CREATE INDEX `events_by_fireball` ON `events` (`fireball_id`);--> statement-breakpoint
CREATE TABLE `fireballs` (
	`id` text PRIMARY KEY NOT NULL,
	`at_ms` integer NOT NULL,
	`reason` text,
	`deleted_camera_count` integer DEFAULT 0 NOT NULL,
	`solution` text
);
--> statement-breakpoint
CREATE INDEX `fireballs_by_time` ON `fireballs` (`at_ms`,`id`);--> statement-breakpoint
CREATE TABLE `network_observations` (
	`event_id` text PRIMARY KEY NOT NULL,
	`camera_id` text NOT NULL,
	`start_at_ms` integer NOT NULL,
	`site` text NOT NULL,
	`calibration_rms_deg` real NOT NULL,
	`residual_deg` real,
	`clock_offset_s` real,
	FOREIGN KEY (`event_id`) REFERENCES `events`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`camera_id`) REFERENCES `cameras`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `network_observations_by_camera` ON `network_observations` (`camera_id`);--> statement-breakpoint
CREATE INDEX `network_observations_by_time` ON `network_observations` (`start_at_ms`);--> statement-breakpoint
CREATE TABLE `heartbeats` (
	`camera_id` text PRIMARY KEY NOT NULL,
	`received_at_ms` integer NOT NULL,
	`heartbeat` text NOT NULL,
	`last_undervoltage_at_ms` integer,
	FOREIGN KEY (`camera_id`) REFERENCES `cameras`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `images` (
	`id` text PRIMARY KEY NOT NULL,
	`camera_id` text NOT NULL,
	`night_id` text NOT NULL,
	`night_date` text NOT NULL,
	`state` text NOT NULL,
	`skip_reason` text,
	`sender_key` text,
	`content_hash` text NOT NULL,
	`taken_at_ms` integer NOT NULL,
	`time_source` text NOT NULL,
	`window_start_ms` integer NOT NULL,
	`window_end_ms` integer NOT NULL,
	`exposure_ms` real,
	`gain` real,
	`is_night` integer NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`file_extension` text NOT NULL,
	`is_displayable` integer NOT NULL,
	`received_at_ms` integer NOT NULL,
	FOREIGN KEY (`camera_id`) REFERENCES `cameras`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`night_id`) REFERENCES `nights`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `images_by_camera` ON `images` (`camera_id`,`state`,`taken_at_ms`,`id`);--> statement-breakpoint
CREATE INDEX `images_by_night` ON `images` (`night_id`,`taken_at_ms`);--> statement-breakpoint
CREATE INDEX `images_by_content` ON `images` (`camera_id`,`content_hash`);--> statement-breakpoint
CREATE TABLE `night_details` (
	`night_id` text PRIMARY KEY NOT NULL,
	`aspect_ratio` real,
	`report` text NOT NULL,
	`strip` text NOT NULL,
	`timeline` text,
	FOREIGN KEY (`night_id`) REFERENCES `nights`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `nights` (
	`id` text PRIMARY KEY NOT NULL,
	`camera_id` text NOT NULL,
	`date` text NOT NULL,
	`start_ms` integer NOT NULL,
	`end_ms` integer NOT NULL,
	`twilight_kind` text NOT NULL,
	`dusk_ms` integer,
	`dawn_ms` integer,
	`image_count` integer DEFAULT 0 NOT NULL,
	`is_outdated` integer DEFAULT false NOT NULL,
	`build_due_at_ms` integer,
	`built_at_ms` integer,
	`product_version` integer,
	`coverage_pct` real,
	`timelapse_failure` text,
	`encoder_failure_count` integer DEFAULT 0 NOT NULL,
	`failed_build_count` integer DEFAULT 0 NOT NULL,
	`is_importing` integer DEFAULT false NOT NULL,
	`has_purgeable_files` integer DEFAULT false NOT NULL,
	`is_purged` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`camera_id`) REFERENCES `cameras`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `nights_by_date` ON `nights` (`camera_id`,`date`);--> statement-breakpoint
CREATE INDEX `nights_by_start` ON `nights` (`camera_id`,`start_ms`,`id`);--> statement-breakpoint
CREATE INDEX `nights_by_retention` ON `nights` (`has_purgeable_files`,`end_ms`);--> statement-breakpoint
CREATE TABLE `notification_preferences` (
	`user_id` text PRIMARY KEY NOT NULL,
	`preferences` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `notifications` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`user_id` text NOT NULL,
	`camera_id` text NOT NULL,
	`type` text NOT NULL,
	`subject_id` text NOT NULL,
	`at_ms` integer NOT NULL,
	`created_at_ms` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`camera_id`) REFERENCES `cameras`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `notifications_by_subject` ON `notifications` (`user_id`,`type`,`subject_id`,`at_ms`);--> statement-breakpoint
CREATE INDEX `notifications_by_camera` ON `notifications` (`camera_id`);--> statement-breakpoint
CREATE TABLE `receiver_positions` (
	`camera_id` text NOT NULL,
	`at_ms` integer NOT NULL,
	`kind` text NOT NULL,
	`object_id` text NOT NULL,
	`name` text,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`height_m` real NOT NULL,
	`expires_at_ms` integer NOT NULL,
	PRIMARY KEY(`camera_id`, `at_ms`, `kind`, `object_id`),
	FOREIGN KEY (`camera_id`) REFERENCES `cameras`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `receiver_positions_by_expiry` ON `receiver_positions` (`expires_at_ms`);--> statement-breakpoint
CREATE TABLE `receivers` (
	`camera_id` text NOT NULL,
	`kind` text NOT NULL,
	`reported_at_ms` integer NOT NULL,
	PRIMARY KEY(`camera_id`, `kind`),
	FOREIGN KEY (`camera_id`) REFERENCES `cameras`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `enrollment_tokens` (
	`camera_id` text PRIMARY KEY NOT NULL,
	`setup_request_id` text NOT NULL,
	`token_hash` text NOT NULL,
	`expires_at_ms` integer NOT NULL,
	FOREIGN KEY (`camera_id`) REFERENCES `cameras`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `enrollment_tokens_tokenHash_unique` ON `enrollment_tokens` (`token_hash`);--> statement-breakpoint
CREATE TABLE `hourly_rollups` (
	`camera_id` text NOT NULL,
	`start_ms` integer NOT NULL,
	`night_date` text NOT NULL,
	`lighting` text NOT NULL,
	`cloud_pct` real,
	`temp_c` real,
	`sky_brightness` real,
	`aggregate` text NOT NULL,
	PRIMARY KEY(`camera_id`, `start_ms`),
	FOREIGN KEY (`camera_id`) REFERENCES `cameras`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `hourly_rollups_by_night` ON `hourly_rollups` (`camera_id`,`night_date`,`lighting`,`cloud_pct`,`sky_brightness`) WHERE lighting <> 'day';--> statement-breakpoint
CREATE TABLE `nightly_rollups` (
	`camera_id` text NOT NULL,
	`night_date` text NOT NULL,
	`aggregate` text NOT NULL,
	PRIMARY KEY(`camera_id`, `night_date`),
	FOREIGN KEY (`camera_id`) REFERENCES `cameras`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `readings` (
	`camera_id` text NOT NULL,
	`at_ms` integer NOT NULL,
	`sky_brightness` real,
	`temp_c` real,
	`humidity_pct` real,
	`star_count` integer,
	`star_fwhm_px` real,
	`cloud_pct` real,
	PRIMARY KEY(`camera_id`, `at_ms`),
	FOREIGN KEY (`camera_id`) REFERENCES `cameras`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `latest_reports` (
	`camera_id` text PRIMARY KEY NOT NULL,
	`measured_at_ms` integer NOT NULL,
	`report` text NOT NULL,
	FOREIGN KEY (`camera_id`) REFERENCES `cameras`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `image_sources` (
	`camera_id` text PRIMARY KEY NOT NULL,
	`next_poll_at_ms` integer NOT NULL,
	`etag` text,
	`last_modified` text,
	`content_hash` text,
	`image_id` text,
	`published_at_ms` integer,
	`failure_count` integer DEFAULT 0 NOT NULL,
	`error_code` text,
	FOREIGN KEY (`camera_id`) REFERENCES `cameras`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sync_api_stations` (
	`camera_id` text PRIMARY KEY NOT NULL,
	`temperature_slot` text,
	`humidity_slot` text,
	`cpu_temp_c` real,
	`uptime_s` real,
	`dew_heater_on` integer,
	`clock_leads_ms` text DEFAULT '[]' NOT NULL,
	FOREIGN KEY (`camera_id`) REFERENCES `cameras`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `forecasts` (
	`camera_id` text NOT NULL,
	`issued_at_ms` integer NOT NULL,
	`horizon` text NOT NULL,
	`start_ms` integer NOT NULL,
	`end_ms` integer NOT NULL,
	`cloud_pct` real NOT NULL,
	`initial_cloud_pct` real NOT NULL,
	PRIMARY KEY(`camera_id`, `issued_at_ms`, `horizon`),
	FOREIGN KEY (`camera_id`) REFERENCES `cameras`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `nowcasts` (
	`camera_id` text PRIMARY KEY NOT NULL,
	`issued_at_ms` integer NOT NULL,
	`is_oriented` integer NOT NULL,
	`nowcast` text,
	FOREIGN KEY (`camera_id`) REFERENCES `cameras`(`id`) ON UPDATE no action ON DELETE cascade
);
