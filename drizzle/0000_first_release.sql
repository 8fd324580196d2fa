CREATE TABLE `announced_sessions` (
	`session_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `comments` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`student_id` text NOT NULL,
	`author_id` text NOT NULL,
	`body` text NOT NULL,
	`created_at` integer NOT NULL,
	`unread` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `comments_by_session` ON `comments` (`session_id`,`unread`);--> statement-breakpoint
CREATE INDEX `comments_by_unread` ON `comments` (`unread`,`student_id`);--> statement-breakpoint
CREATE TABLE `cursors` (
	`student_id` text PRIMARY KEY NOT NULL,
	`revision` integer NOT NULL,
	`caught_up` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`student_id` text PRIMARY KEY NOT NULL,
	`body` text NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `marks` (
	`session_id` text NOT NULL,
	`student_id` text NOT NULL,
	`surah` integer NOT NULL,
	`ayah` integer NOT NULL,
	`word_index` integer NOT NULL,
	`type` text NOT NULL,
	`note` text,
	PRIMARY KEY(`session_id`, `surah`, `ayah`, `word_index`),
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `marks_by_student` ON `marks` (`student_id`,`surah`,`ayah`);--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`change` text NOT NULL,
	`record_id` text,
	`student_id` text,
	`session_id` text,
	`student_name` text,
	`queued_at` integer NOT NULL,
	`failure` text
);
--> statement-breakpoint
CREATE INDEX `outbox_by_record` ON `outbox` (`record_id`);--> statement-breakpoint
CREATE INDEX `outbox_by_student` ON `outbox` (`student_id`);--> statement-breakpoint
CREATE TABLE `parent_links` (
	`id` text PRIMARY KEY NOT NULL,
	`student_id` text NOT NULL,
	`parent_id` text,
	`code` text,
	`status` text NOT NULL,
	`expires_at` integer NOT NULL,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `parent_links_by_student` ON `parent_links` (`student_id`);--> statement-breakpoint
CREATE TABLE `people` (
	`id` text PRIMARY KEY NOT NULL,
	`display_name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profile` (
	`id` text PRIMARY KEY NOT NULL,
	`role` text NOT NULL,
	`display_name` text NOT NULL,
	`language` text NOT NULL,
	`notifications_enabled` integer DEFAULT true NOT NULL,
	`push_token` text,
	`stamps` text DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `server_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`clock_offset` integer DEFAULT 0 NOT NULL,
	`digest` text,
	`has_pulled` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`student_id` text NOT NULL,
	`teacher_id` text NOT NULL,
	`type` text NOT NULL,
	`start_surah` integer NOT NULL,
	`start_ayah` integer NOT NULL,
	`end_surah` integer NOT NULL,
	`end_ayah` integer NOT NULL,
	`ayah_count` integer NOT NULL,
	`word_count` integer NOT NULL,
	`score` integer NOT NULL,
	`grade` text NOT NULL,
	`feedback` text,
	`session_note` text,
	`position_before` text,
	`created_at` integer NOT NULL,
	`unread` integer DEFAULT false NOT NULL,
	`stamps` text DEFAULT '{}' NOT NULL,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sessions_by_student` ON `sessions` (`student_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `sessions_by_type` ON `sessions` (`student_id`,`type`,`created_at`);--> statement-breakpoint
CREATE INDEX `sessions_by_passage` ON `sessions` (`student_id`,`type`,`start_surah`,`end_surah`,`end_ayah`,`score`);--> statement-breakpoint
CREATE INDEX `sessions_by_unread` ON `sessions` (`unread`,`student_id`);--> statement-breakpoint
CREATE TABLE `students` (
	`id` text PRIMARY KEY NOT NULL,
	`teacher_id` text NOT NULL,
	`name` text NOT NULL,
	`birth_year` integer,
	`halaqa` text,
	`notes` text,
	`position` text NOT NULL,
	`created_at` integer NOT NULL,
	`stamps` text DEFAULT '{}' NOT NULL
);
