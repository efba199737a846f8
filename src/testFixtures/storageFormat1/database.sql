-- Storage format 1. Never edit this file: it stands for the data on users' devices.
CREATE TABLE `favourites` (
	`lesson_id` text PRIMARY KEY NOT NULL,
	`added_at` integer NOT NULL
);
CREATE TABLE `lesson_progress` (
	`lesson_id` text PRIMARY KEY NOT NULL,
	`played_sentence_ids` text DEFAULT '[]' NOT NULL,
	`last_sentence_id` text,
	`cloze_best_score` integer,
	`study_seconds` integer DEFAULT 0 NOT NULL,
	`last_opened_at` integer NOT NULL
);
CREATE TABLE `new_words` (
	`word_id` text PRIMARY KEY NOT NULL,
	`added_at` integer NOT NULL,
	`correct_count` integer DEFAULT 0 NOT NULL,
	`wrong_count` integer DEFAULT 0 NOT NULL,
	`last_tested_at` integer,
	`mastery` integer DEFAULT 0 NOT NULL,
	`study_seconds` integer DEFAULT 0 NOT NULL
);
CREATE TABLE `study_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`lesson_id` text,
	`started_at` integer NOT NULL,
	`ended_at` integer NOT NULL,
	`seconds` integer NOT NULL,
	`listening_seconds` integer DEFAULT 0 NOT NULL
);
CREATE INDEX `study_sessions_by_start` ON `study_sessions` (`started_at`,`seconds`);
CREATE TABLE `test_attempts` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`word_id` text,
	`lesson_id` text,
	`correct` integer NOT NULL,
	`at` integer NOT NULL
);
CREATE INDEX `test_attempts_by_time` ON `test_attempts` (`at`);
CREATE INDEX `test_attempts_by_word` ON `test_attempts` (`word_id`,`at`);
INSERT INTO favourites VALUES ('lesson-a', 1800000000000);
INSERT INTO lesson_progress VALUES ('lesson-a', '["a-1","a-2"]', 'a-2', 90, 840, 1800000900000);
INSERT INTO new_words VALUES ('library', 1800000100000, 3, 1, 1800000800000, 50, 42);
INSERT INTO study_sessions VALUES ('session-1', 'lesson-a', 1800000000000, 1800000840000, 840, 600);
INSERT INTO test_attempts VALUES ('attempt-1', 'spelling', 'library', NULL, 1, 1800000800000);
PRAGMA user_version = 1;
