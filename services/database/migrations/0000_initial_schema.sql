CREATE TABLE `analysis_request` (
	`id` text PRIMARY KEY NOT NULL,
	`roomId` text NOT NULL,
	`createdAt` text NOT NULL,
	`language` text NOT NULL,
	`mediaId` text,
	`transcript` text DEFAULT '' NOT NULL,
	`status` text DEFAULT 'queued' NOT NULL,
	`proposals` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `analysis_request_room` ON `analysis_request` (`roomId`);--> statement-breakpoint
CREATE TABLE `contact` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`deletionId` text,
	`createdBy` text,
	`updatedAt` text NOT NULL,
	`fullName` text NOT NULL,
	`role` text DEFAULT 'other' NOT NULL,
	`isCompany` integer DEFAULT false NOT NULL,
	`email` text,
	`phone` text,
	`address` text
);
--> statement-breakpoint
CREATE TABLE `property` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`deletionId` text,
	`createdBy` text,
	`updatedAt` text NOT NULL,
	`addressLine1` text NOT NULL,
	`addressLine2` text,
	`postcode` text NOT NULL,
	`city` text NOT NULL,
	`type` text DEFAULT 'flat' NOT NULL,
	`surfaceM2` real,
	`roomCount` integer,
	`isFurnished` integer DEFAULT false NOT NULL,
	`floorNumber` text,
	`doorNumber` text,
	`heatingMode` text,
	`heatingEnergy` text,
	`hotWaterMode` text,
	`hotWaterEnergy` text,
	`notes` text
);
--> statement-breakpoint
CREATE TABLE `room_template` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`deletionId` text,
	`createdBy` text,
	`updatedAt` text NOT NULL,
	`name` text NOT NULL,
	`roomType` text DEFAULT 'other' NOT NULL,
	`defaultItems` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `issued_document` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`deletionId` text,
	`createdBy` text,
	`updatedAt` text NOT NULL,
	`reportId` text NOT NULL,
	`pdfKey` text NOT NULL,
	`sha256` text NOT NULL,
	`timestampToken` text NOT NULL,
	`timestampLevel` text NOT NULL,
	`issuedAt` text NOT NULL,
	`retainUntil` text NOT NULL,
	`pageCount` integer NOT NULL,
	`photoCount` integer NOT NULL,
	`byteCount` integer NOT NULL,
	`recipientCount` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `issued_document_report` ON `issued_document` (`reportId`);--> statement-breakpoint
CREATE TABLE `payment` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`deletionId` text,
	`createdBy` text,
	`updatedAt` text NOT NULL,
	`reportId` text NOT NULL,
	`snapshotSha256` text NOT NULL,
	`providerOrderId` text NOT NULL,
	`amountCents` integer NOT NULL,
	`currency` text NOT NULL,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `signature` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`deletionId` text,
	`createdBy` text,
	`updatedAt` text NOT NULL,
	`reportId` text NOT NULL,
	`snapshotId` text NOT NULL,
	`snapshotSha256` text NOT NULL,
	`partyId` text NOT NULL,
	`outcome` text DEFAULT 'signed' NOT NULL,
	`signerName` text NOT NULL,
	`signerCapacity` text NOT NULL,
	`signerEmail` text,
	`signerComment` text DEFAULT '' NOT NULL,
	`consentText` text DEFAULT '' NOT NULL,
	`signedAt` text NOT NULL,
	`timeZone` text NOT NULL,
	`imageFileId` text,
	`imageSha256` text
);
--> statement-breakpoint
CREATE INDEX `signature_snapshot` ON `signature` (`snapshotId`);--> statement-breakpoint
CREATE TABLE `snapshot` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`deletionId` text,
	`createdBy` text,
	`updatedAt` text NOT NULL,
	`reportId` text NOT NULL,
	`sha256` text NOT NULL,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `snapshot_report` ON `snapshot` (`reportId`);--> statement-breakpoint
CREATE TABLE `local_file` (
	`id` text PRIMARY KEY NOT NULL,
	`mimeType` text NOT NULL,
	`wrappedKey` text NOT NULL,
	`segmentCount` integer NOT NULL,
	`byteCount` integer NOT NULL,
	`createdAt` text NOT NULL,
	`reportId` text,
	`mediaId` text,
	`uploadState` text,
	`uploadedSegmentCount` integer DEFAULT 0 NOT NULL,
	`failureCount` integer DEFAULT 0 NOT NULL,
	`errorCode` text,
	`nextAttemptAt` integer DEFAULT 0 NOT NULL,
	`syncEpoch` text
);
--> statement-breakpoint
CREATE INDEX `local_file_upload_state` ON `local_file` (`uploadState`);--> statement-breakpoint
CREATE TABLE `pending_capture` (
	`id` text PRIMARY KEY NOT NULL,
	`reportId` text NOT NULL,
	`roomId` text,
	`itemId` text,
	`meterId` text,
	`origin` text NOT NULL,
	`kind` text NOT NULL,
	`mimeType` text NOT NULL,
	`capturedAt` text NOT NULL,
	`durationSeconds` real,
	`attemptCount` integer DEFAULT 0 NOT NULL,
	`errorCode` text
);
--> statement-breakpoint
CREATE TABLE `report_import` (
	`id` text PRIMARY KEY NOT NULL,
	`reportId` text NOT NULL,
	`fileName` text NOT NULL,
	`byteCount` integer NOT NULL,
	`wrappedKey` text NOT NULL,
	`status` text DEFAULT 'queued' NOT NULL,
	`errorCode` text,
	`proposal` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `report_import_reportId_unique` ON `report_import` (`reportId`);--> statement-breakpoint
CREATE TABLE `issue_request` (
	`reportId` text PRIMARY KEY NOT NULL,
	`snapshotId` text NOT NULL,
	`errorCode` text
);
--> statement-breakpoint
CREATE TABLE `known_balance` (
	`teamId` text PRIMARY KEY NOT NULL,
	`balance` text NOT NULL,
	`fetchedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `media` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`deletionId` text,
	`createdBy` text,
	`updatedAt` text NOT NULL,
	`reportId` text NOT NULL,
	`roomId` text,
	`itemId` text,
	`kind` text NOT NULL,
	`annotations` text DEFAULT '[]' NOT NULL,
	`capturedAt` text NOT NULL,
	`width` integer DEFAULT 0 NOT NULL,
	`height` integer DEFAULT 0 NOT NULL,
	`byteCount` integer DEFAULT 0 NOT NULL,
	`mimeType` text DEFAULT 'image/jpeg' NOT NULL,
	`durationSeconds` real,
	`digests` text DEFAULT '[]' NOT NULL,
	`thumbnailFileId` text,
	`thumbnailSha256` text,
	`remoteKey` text
);
--> statement-breakpoint
CREATE INDEX `media_report` ON `media` (`reportId`);--> statement-breakpoint
CREATE INDEX `media_room` ON `media` (`roomId`);--> statement-breakpoint
CREATE INDEX `media_item` ON `media` (`itemId`);--> statement-breakpoint
CREATE TABLE `item` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`deletionId` text,
	`createdBy` text,
	`updatedAt` text NOT NULL,
	`roomId` text NOT NULL,
	`name` text NOT NULL,
	`catalogKey` text,
	`category` text DEFAULT 'equipment' NOT NULL,
	`order` real DEFAULT 0 NOT NULL,
	`quantity` integer DEFAULT 1 NOT NULL,
	`condition` text,
	`description` text DEFAULT '' NOT NULL,
	`materials` text DEFAULT '[]' NOT NULL,
	`defects` text DEFAULT '[]' NOT NULL,
	`cleanliness` text,
	`workingOrder` text,
	`source` text DEFAULT 'manual' NOT NULL,
	`aiConfidence` real,
	`accepted` integer DEFAULT true NOT NULL,
	`previousItemId` text,
	`moveIn` text,
	`isMissing` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `item_room` ON `item` (`roomId`);--> statement-breakpoint
CREATE TABLE `key_entry` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`deletionId` text,
	`createdBy` text,
	`updatedAt` text NOT NULL,
	`reportId` text NOT NULL,
	`label` text NOT NULL,
	`purpose` text DEFAULT '' NOT NULL,
	`order` real DEFAULT 0 NOT NULL,
	`count` integer DEFAULT 1 NOT NULL,
	`previousCount` integer
);
--> statement-breakpoint
CREATE INDEX `key_entry_report` ON `key_entry` (`reportId`);--> statement-breakpoint
CREATE TABLE `meter_reading` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`deletionId` text,
	`createdBy` text,
	`updatedAt` text NOT NULL,
	`reportId` text NOT NULL,
	`kind` text NOT NULL,
	`order` real DEFAULT 0 NOT NULL,
	`status` text,
	`tariff` text DEFAULT 'base' NOT NULL,
	`value` real,
	`offPeakValue` real,
	`unit` text DEFAULT '' NOT NULL,
	`meterNumber` text DEFAULT '' NOT NULL,
	`location` text DEFAULT '' NOT NULL,
	`mediaId` text,
	`previousValue` real,
	`previousOffPeakValue` real
);
--> statement-breakpoint
CREATE INDEX `meter_reading_report` ON `meter_reading` (`reportId`);--> statement-breakpoint
CREATE TABLE `report_party` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`deletionId` text,
	`createdBy` text,
	`updatedAt` text NOT NULL,
	`reportId` text NOT NULL,
	`contactId` text NOT NULL,
	`role` text NOT NULL,
	`order` real DEFAULT 0 NOT NULL,
	`representedPartyId` text,
	`forwardingAddress` text,
	`isForwardingAddressWithheld` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `report_party_report` ON `report_party` (`reportId`);--> statement-breakpoint
CREATE INDEX `report_party_contact` ON `report_party` (`contactId`);--> statement-breakpoint
CREATE TABLE `report` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`deletionId` text,
	`createdBy` text,
	`updatedAt` text NOT NULL,
	`propertyId` text NOT NULL,
	`type` text NOT NULL,
	`status` text DEFAULT 'draft' NOT NULL,
	`previousReportId` text,
	`inspectedAt` text NOT NULL,
	`language` text DEFAULT 'fr' NOT NULL,
	`generalRemarks` text DEFAULT '' NOT NULL,
	`smokeDetectorStatus` text,
	`moveInReportDate` text,
	`hasNoMoveInReport` integer DEFAULT false NOT NULL,
	`snapshotId` text
);
--> statement-breakpoint
CREATE INDEX `report_property` ON `report` (`propertyId`);--> statement-breakpoint
CREATE INDEX `report_inspected_at` ON `report` (`inspectedAt`);--> statement-breakpoint
CREATE INDEX `report_status` ON `report` (`status`,`inspectedAt`);--> statement-breakpoint
CREATE TABLE `room` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`deletionId` text,
	`createdBy` text,
	`updatedAt` text NOT NULL,
	`reportId` text NOT NULL,
	`name` text NOT NULL,
	`roomType` text DEFAULT 'other' NOT NULL,
	`order` real DEFAULT 0 NOT NULL,
	`previousRoomId` text,
	`moveInMediaIds` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `room_report` ON `room` (`reportId`);--> statement-breakpoint
CREATE TABLE `confirmed_edit` (
	`entityId` text PRIMARY KEY NOT NULL,
	`cursor` integer NOT NULL,
	`editedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `rejected_op` (
	`id` text PRIMARY KEY NOT NULL,
	`entity` text NOT NULL,
	`entityId` text NOT NULL,
	`op` text NOT NULL,
	`payload` text NOT NULL,
	`createdAt` text NOT NULL,
	`code` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_conflict` (
	`entity` text NOT NULL,
	`entityId` text NOT NULL,
	`field` text NOT NULL,
	`localValue` text,
	`remoteValue` text,
	`localEditedAt` text NOT NULL,
	`remoteEditedAt` text,
	PRIMARY KEY(`entityId`, `field`)
);
--> statement-breakpoint
CREATE TABLE `sync_op` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`entity` text NOT NULL,
	`entityId` text NOT NULL,
	`op` text NOT NULL,
	`payload` text NOT NULL,
	`createdAt` text NOT NULL,
	`basePayload` text NOT NULL,
	`baseVersion` integer NOT NULL,
	`isSent` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sync_op_id_unique` ON `sync_op` (`id`);--> statement-breakpoint
CREATE INDEX `sync_op_entity` ON `sync_op` (`entityId`);--> statement-breakpoint
CREATE TABLE `sync_state` (
	`deviceId` text PRIMARY KEY NOT NULL,
	`cursor` integer DEFAULT 0 NOT NULL,
	`syncEpoch` text
);
--> statement-breakpoint
CREATE TABLE `membership` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`deletionId` text,
	`createdBy` text,
	`updatedAt` text NOT NULL,
	`userId` text,
	`email` text NOT NULL,
	`fullName` text DEFAULT '' NOT NULL,
	`role` text NOT NULL,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `team` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer DEFAULT 0 NOT NULL,
	`deleted` integer DEFAULT false NOT NULL,
	`deletionId` text,
	`createdBy` text,
	`updatedAt` text NOT NULL,
	`name` text NOT NULL,
	`address` text DEFAULT '' NOT NULL,
	`logoFileId` text,
	`logoSha256` text
);
