CREATE TABLE `credit_cache` (
	`id` integer PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`syncedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `ledger_entries` (
	`id` integer PRIMARY KEY NOT NULL,
	`delta` integer NOT NULL,
	`reason` text NOT NULL,
	`jobId` text,
	`at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`searchTitle` text DEFAULT '' NOT NULL,
	`hasDefaultTitle` integer DEFAULT false NOT NULL,
	`sourceKind` text NOT NULL,
	`sourceFilePath` text,
	`pageCount` integer NOT NULL,
	`sizeBytes` integer NOT NULL,
	`status` text NOT NULL,
	`isCapturing` integer DEFAULT false NOT NULL,
	`language` text,
	`hasTrackedChanges` integer DEFAULT false NOT NULL,
	`currentVersionId` text,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	FOREIGN KEY (`currentVersionId`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `documents_title` ON `documents` (`currentVersionId`,`searchTitle`);--> statement-breakpoint
CREATE INDEX `documents_current_version` ON `documents` (`currentVersionId`,`updatedAt`);--> statement-breakpoint
CREATE TABLE `pages` (
	`id` text PRIMARY KEY NOT NULL,
	`documentId` text NOT NULL,
	`index` integer NOT NULL,
	`label` text,
	`photoPath` text,
	`imagePath` text,
	`cropQuad` text,
	`rotation` integer DEFAULT 0 NOT NULL,
	`filter` text DEFAULT 'color' NOT NULL,
	`width` real NOT NULL,
	`height` real NOT NULL,
	`recognitionStatus` text NOT NULL,
	`isTextLayerUnread` integer DEFAULT false NOT NULL,
	`recognitionSettings` text,
	`layout` text,
	`figures` text DEFAULT '[]' NOT NULL,
	FOREIGN KEY (`documentId`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `pages_document` ON `pages` (`documentId`,`index`);--> statement-breakpoint
CREATE TABLE `text_blocks` (
	`id` text PRIMARY KEY NOT NULL,
	`pageId` text NOT NULL,
	`index` integer NOT NULL,
	`searchText` text NOT NULL,
	`text` text NOT NULL,
	`codes` text NOT NULL,
	`anchor` text NOT NULL,
	`kind` text NOT NULL,
	`bbox` text,
	`tableRef` text,
	`direction` text NOT NULL,
	`style` text NOT NULL,
	`ocrSource` text NOT NULL,
	`confidence` real,
	`isTranslatable` integer NOT NULL,
	`continuesPrevious` integer NOT NULL,
	`isCorrected` integer DEFAULT false NOT NULL,
	`hasUncertainNumbers` integer NOT NULL,
	`geometry` text,
	FOREIGN KEY (`pageId`) REFERENCES `pages`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `text_blocks_page` ON `text_blocks` (`pageId`,`index`);--> statement-breakpoint
CREATE TABLE `glossaries` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`entries` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`documentId` text NOT NULL,
	`translationId` text,
	`phase` text DEFAULT 'submitting' NOT NULL,
	`attempt` integer DEFAULT 1 NOT NULL,
	`maxOpsCharged` integer NOT NULL,
	`opsCharged` integer DEFAULT 0 NOT NULL,
	`itemCount` integer NOT NULL,
	`missingItemIds` text NOT NULL,
	`chunkStatuses` text DEFAULT '[]' NOT NULL,
	`failureCode` text,
	`refusal` text,
	`stallCode` text,
	`createdAt` text NOT NULL,
	`request` text NOT NULL,
	FOREIGN KEY (`documentId`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`translationId`) REFERENCES `translations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `jobs_document` ON `jobs` (`documentId`);--> statement-breakpoint
CREATE INDEX `jobs_translation` ON `jobs` (`translationId`);--> statement-breakpoint
CREATE TABLE `preferences` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `signatures` (
	`id` text PRIMARY KEY NOT NULL,
	`imagePath` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `translated_blocks` (
	`translationId` text NOT NULL,
	`blockId` text NOT NULL,
	`searchText` text NOT NULL,
	`text` text NOT NULL,
	`codes` text NOT NULL,
	`edited` integer DEFAULT false NOT NULL,
	`warnings` text NOT NULL,
	PRIMARY KEY(`translationId`, `blockId`),
	FOREIGN KEY (`translationId`) REFERENCES `translations`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`blockId`) REFERENCES `text_blocks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `translated_blocks_block` ON `translated_blocks` (`blockId`);--> statement-breakpoint
CREATE TABLE `translation_memory` (
	`translationId` text NOT NULL,
	`sourceMarkup` text NOT NULL,
	`targetMarkup` text NOT NULL,
	`isEdited` integer NOT NULL,
	`updatedAt` text NOT NULL,
	PRIMARY KEY(`sourceMarkup`, `translationId`),
	FOREIGN KEY (`translationId`) REFERENCES `translations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `translation_memory_translation` ON `translation_memory` (`translationId`);--> statement-breakpoint
CREATE TABLE `translations` (
	`id` text PRIMARY KEY NOT NULL,
	`documentId` text NOT NULL,
	`sourceLang` text NOT NULL,
	`targetLang` text NOT NULL,
	`mode` text NOT NULL,
	`customInstructions` text,
	`glossaryId` text,
	`settingsKey` text DEFAULT '' NOT NULL,
	`usesExactLayout` integer DEFAULT false NOT NULL,
	`status` text NOT NULL,
	`progressPercent` integer DEFAULT 0 NOT NULL,
	`opsCharged` integer DEFAULT 0 NOT NULL,
	`createdAt` text NOT NULL,
	FOREIGN KEY (`documentId`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`glossaryId`) REFERENCES `glossaries`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `translations_document` ON `translations` (`documentId`,`createdAt`);