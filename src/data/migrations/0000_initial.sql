CREATE TABLE `checkIns` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`pain` integer,
	`stiffness` integer,
	`sleep` integer,
	`energy` integer,
	`mood` integer,
	`flare` integer,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `check_ins_by_date` ON `checkIns` (`date`);--> statement-breakpoint
CREATE TABLE `painMarks` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`view` text NOT NULL,
	`region` text NOT NULL,
	`intensity` integer,
	`kind` text
);
--> statement-breakpoint
CREATE INDEX `pain_marks_by_date` ON `painMarks` (`date`);--> statement-breakpoint
CREATE TABLE `exerciseVersions` (
	`id` text PRIMARY KEY NOT NULL,
	`exerciseId` text NOT NULL,
	`effectiveFrom` text NOT NULL,
	`anchor` text NOT NULL,
	`prescription` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `exercise_versions_by_date` ON `exerciseVersions` (`exerciseId`,`effectiveFrom`);--> statement-breakpoint
CREATE TABLE `exercises` (
	`id` text PRIMARY KEY NOT NULL,
	`programId` text NOT NULL,
	`name` text NOT NULL,
	`position` real NOT NULL,
	`fromDate` text NOT NULL,
	`until` text,
	`videoLink` text
);
--> statement-breakpoint
CREATE TABLE `programPauses` (
	`id` text PRIMARY KEY NOT NULL,
	`programId` text NOT NULL,
	`exerciseId` text,
	`kind` text NOT NULL,
	`fromDate` text NOT NULL,
	`until` text,
	`reason` text
);
--> statement-breakpoint
CREATE TABLE `programs` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`prescribedBy` text,
	`conditionId` text,
	`startDate` text NOT NULL,
	`endDate` text,
	`trackFrom` text,
	`remindersOn` integer NOT NULL,
	`sourceText` text
);
--> statement-breakpoint
CREATE TABLE `sessionEntries` (
	`id` text PRIMARY KEY NOT NULL,
	`exerciseId` text NOT NULL,
	`date` text NOT NULL,
	`round` integer,
	`movedTo` text,
	`result` text,
	`painDuring` integer,
	`reason` text,
	`versionFrom` text,
	`doneWith` text
);
--> statement-breakpoint
CREATE INDEX `session_entries_by_date` ON `sessionEntries` (`exerciseId`,`date`,`round`,`movedTo`,`result`,`painDuring`,`reason`,`doneWith`);--> statement-breakpoint
CREATE TABLE `healthDays` (
	`date` text NOT NULL,
	`origin` text NOT NULL,
	`steps` real,
	`activeMin` real,
	`restingHr` real,
	`sleepHours` real,
	`walkingSpeed` real,
	PRIMARY KEY(`date`, `origin`)
);
--> statement-breakpoint
CREATE TABLE `changes` (
	`seq` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`tableName` text NOT NULL,
	`rowId` text NOT NULL,
	`stamp` integer NOT NULL,
	`fields` text NOT NULL,
	`replaces` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `changes_id_unique` ON `changes` (`id`);--> statement-breakpoint
CREATE INDEX `changes_by_row` ON `changes` (`tableName`,`rowId`);--> statement-breakpoint
CREATE TABLE `rivals` (
	`tableName` text NOT NULL,
	`rowId` text NOT NULL,
	`field` text NOT NULL,
	`rivalValues` text NOT NULL,
	PRIMARY KEY(`tableName`, `rowId`, `field`)
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `doseEntries` (
	`id` text PRIMARY KEY NOT NULL,
	`medicationId` text NOT NULL,
	`kind` text NOT NULL,
	`date` text NOT NULL,
	`time` text NOT NULL,
	`slotId` text,
	`status` text NOT NULL,
	`takenAt` integer,
	`recordedAt` integer NOT NULL,
	`zone` text NOT NULL,
	`amount` text,
	`units` real NOT NULL,
	`reason` text
);
--> statement-breakpoint
CREATE INDEX `dose_entries_by_date` ON `doseEntries` (`date`);--> statement-breakpoint
CREATE INDEX `dose_entries_by_taken` ON `doseEntries` (`medicationId`,`takenAt`);--> statement-breakpoint
CREATE TABLE `doseNotes` (
	`id` text PRIMARY KEY NOT NULL,
	`medicationId` text NOT NULL,
	`date` text NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `dose_notes_by_date` ON `doseNotes` (`date`);--> statement-breakpoint
CREATE TABLE `medicationInterruptions` (
	`id` text PRIMARY KEY NOT NULL,
	`medicationId` text NOT NULL,
	`kind` text NOT NULL,
	`startsAt` text NOT NULL,
	`endsAt` text
);
--> statement-breakpoint
CREATE TABLE `medicationVersions` (
	`id` text PRIMARY KEY NOT NULL,
	`medicationId` text NOT NULL,
	`startsAt` text NOT NULL,
	`regimen` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `medication_versions_by_start` ON `medicationVersions` (`medicationId`,`startsAt`);--> statement-breakpoint
CREATE TABLE `medications` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`instructions` text,
	`startDate` text NOT NULL,
	`endDate` text,
	`trackFrom` text,
	`remindersOn` integer NOT NULL,
	`homeZone` text,
	`hidden` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `supplyCounts` (
	`id` text PRIMARY KEY NOT NULL,
	`quantity` real NOT NULL,
	`countedAt` integer NOT NULL,
	`warnDays` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profile` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text,
	`birthDate` text,
	`disclaimerAcceptedAt` integer
);
--> statement-breakpoint
CREATE TABLE `conditions` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`startDate` text,
	`startKind` text,
	`endDate` text,
	`side` text,
	`regions` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `measures` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`unit` text,
	`side` text,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `milestones` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`date` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `milestones_by_date` ON `milestones` (`date`);--> statement-breakpoint
CREATE TABLE `readings` (
	`id` text PRIMARY KEY NOT NULL,
	`measureId` text NOT NULL,
	`date` text NOT NULL,
	`value` real NOT NULL,
	`recordedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `readings_by_measure` ON `readings` (`measureId`,`date`,`recordedAt`);--> statement-breakpoint
CREATE INDEX `readings_by_date` ON `readings` (`date`);--> statement-breakpoint
CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`ownerId` text NOT NULL,
	`name` text NOT NULL,
	`mime` text NOT NULL,
	`bytes` integer NOT NULL,
	`hash` text NOT NULL,
	`addedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `attachments_by_owner` ON `attachments` (`ownerId`);--> statement-breakpoint
CREATE TABLE `questions` (
	`id` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL,
	`addedAt` integer NOT NULL,
	`askedOn` text,
	`answer` text
);
--> statement-breakpoint
CREATE INDEX `questions_by_asked` ON `questions` (`askedOn`);--> statement-breakpoint
CREATE TABLE `records` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`date` text NOT NULL,
	`time` text,
	`zone` text NOT NULL,
	`at` integer NOT NULL,
	`place` text,
	`notes` text,
	`reminderMin` integer
);
--> statement-breakpoint
CREATE INDEX `records_by_date` ON `records` (`date`);--> statement-breakpoint
CREATE TABLE `reports` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`from` text NOT NULL,
	`to` text NOT NULL,
	`parts` text NOT NULL,
	`pages` integer NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `syncFiles` (
	`name` text PRIMARY KEY NOT NULL,
	`bytes` integer NOT NULL,
	`holds` text
);
