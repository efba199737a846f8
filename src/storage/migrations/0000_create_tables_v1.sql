CREATE TABLE `favourites` (
	`lesson_id` text PRIMARY KEY NOT NULL,
	`added_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `lesson_progress` (
	`lesson_id` text PRIMARY KEY NOT NULL,
	`played_sentence_ids` text DEFAULT '[]' NOT NULL,
	`last_sentence_id` text,
	`cloze_best_score` integer,
	`study_seconds` integer DEFAULT 0 NOT NULL,
	`last_opened_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `new_words` (
	`word_id` text PRIMARY KEY NOT NULL,
	`added_at` integer NOT NULL,
	`correct_count` integer DEFAULT 0 NOT NULL,
	`wrong_count` integer DEFAULT 0 NOT NULL,
	`last_tested_at` integer,
	`mastery` integer DEFAULT 0 NOT NULL,
	`study_seconds` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `study_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`lesson_id` text,
	`started_at` integer NOT NULL,
	`ended_at` integer NOT NULL,
	`seconds` integer NOT NULL,
	`listening_seconds` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `study_sessions_by_start` ON `study_sessions` (`started_at`,`seconds`);--> statement-breakpoint
CREATE TABLE `test_attempts` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`word_id` text,
	`lesson_id` text,
	`correct` integer NOT NULL,
	`at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `test_attempts_by_time` ON `test_attempts` (`at`);--> statement-breakpoint
CREATE INDEX `test_attempts_by_word` ON `test_attempts` (`word_id`,`at`);