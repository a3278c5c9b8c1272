CREATE TABLE `app_state` (
	`active_player_id` text,
	`haptics_on` integer NOT NULL,
	`repeat_ms` integer NOT NULL,
	`show_arrows` integer NOT NULL,
	`show_playback_buttons` integer NOT NULL,
	`button_mode_on` integer NOT NULL,
	`keep_screen_on` integer NOT NULL,
	`session_count` integer NOT NULL,
	`review_prompt_shown` integer NOT NULL,
	FOREIGN KEY (`active_player_id`) REFERENCES `player`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `channel` (
	`player_id` text NOT NULL,
	`channel_id` text NOT NULL,
	`name` text NOT NULL,
	`icon_url` text NOT NULL,
	`sort_index` integer NOT NULL,
	`fetched_at` text NOT NULL,
	`launched_at` text,
	PRIMARY KEY(`player_id`, `channel_id`),
	FOREIGN KEY (`player_id`) REFERENCES `player`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `entitlement` (
	`install_id` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`purchase_code` text,
	`payment_ref` text,
	`checkout_url` text,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `player` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`model_name` text NOT NULL,
	`serial` text NOT NULL,
	`ip` text NOT NULL,
	`port` integer NOT NULL,
	`form_factor` text NOT NULL,
	`mac_address` text,
	`has_volume_control` integer NOT NULL,
	`has_power_control` integer NOT NULL,
	`last_seen_at` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `player_serial_unique` ON `player` (`serial`);