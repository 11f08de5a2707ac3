import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { metadataColumns } from '../columns';

export const reports = sqliteTable(
  'report',
  {
    ...metadataColumns,
    propertyId: text().notNull(),
    type: text({ enum: ['move_in', 'move_out'] }).notNull(),
    status: text({ enum: ['draft', 'ready', 'signed', 'paid', 'issued'] })
      .notNull()
      .default('draft'),
    previousReportId: text(),
    inspectedAt: text().notNull(),
    language: text({ enum: ['fr', 'en'] })
      .notNull()
      .default('fr'),
    generalRemarks: text().notNull().default(''),
    smokeDetectorStatus: text({ enum: ['working', 'not_working', 'not_tested', 'absent'] }),
    moveInReportDate: text(),
    hasNoMoveInReport: integer({ mode: 'boolean' }).notNull().default(false),
    snapshotId: text(),
  },
  (table) => [
    index('report_property').on(table.propertyId),
    index('report_inspected_at').on(table.inspectedAt),
    index('report_status').on(table.status, table.inspectedAt),
  ],
);

export const reportParties = sqliteTable(
  'report_party',
  {
    ...metadataColumns,
    reportId: text().notNull(),
    contactId: text().notNull(),
    role: text({ enum: ['tenant', 'landlord', 'representative'] }).notNull(),
    order: real().notNull().default(0),
    representedPartyId: text(),
    forwardingAddress: text(),
    isForwardingAddressWithheld: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('report_party_report').on(table.reportId),
    index('report_party_contact').on(table.contactId),
  ],
);

export const rooms = sqliteTable(
  'room',
  {
    ...metadataColumns,
    reportId: text().notNull(),
    name: text().notNull(),
    roomType: text().notNull().default('other'),
    order: real().notNull().default(0),
    previousRoomId: text(),
    moveInMediaIds: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
  },
  (table) => [index('room_report').on(table.reportId)],
);

export const conditions = ['new', 'good', 'fair', 'poor', 'broken'] as const;
const cleanlinessValues = ['clean', 'to_clean'] as const;
const workingOrders = ['working', 'not_working', 'not_tested', 'not_testable'] as const;

export type Condition = (typeof conditions)[number];

/** An item as the move-in report recorded it. */
export type MoveInState = {
  condition: Condition | null;
  quantity: number;
  description: string;
  materials: string[];
  defects: string[];
  cleanliness: (typeof cleanlinessValues)[number] | null;
  workingOrder: (typeof workingOrders)[number] | null;
  mediaIds: string[];
};

export const items = sqliteTable(
  'item',
  {
    ...metadataColumns,
    roomId: text().notNull(),
    name: text().notNull(),
    catalogKey: text(),
    category: text({ enum: ['floor', 'walls', 'ceiling', 'equipment', 'furniture'] })
      .notNull()
      .default('equipment'),
    order: real().notNull().default(0),
    quantity: integer().notNull().default(1),
    condition: text({ enum: conditions }),
    description: text().notNull().default(''),
    materials: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    defects: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    cleanliness: text({ enum: cleanlinessValues }),
    workingOrder: text({ enum: workingOrders }),
    source: text({ enum: ['manual', 'ai_photo', 'ai_voice', 'import'] })
      .notNull()
      .default('manual'),
    aiConfidence: real(),
    accepted: integer({ mode: 'boolean' }).notNull().default(true),
    previousItemId: text(),
    moveIn: text({ mode: 'json' }).$type<MoveInState>(),
    isMissing: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [index('item_room').on(table.roomId)],
);

export const meterReadings = sqliteTable(
  'meter_reading',
  {
    ...metadataColumns,
    reportId: text().notNull(),
    kind: text({ enum: ['electricity', 'gas', 'water_cold', 'water_hot', 'heat'] }).notNull(),
    order: real().notNull().default(0),
    status: text({ enum: ['read', 'none', 'inaccessible'] }),
    tariff: text({ enum: ['base', 'peak_off_peak'] })
      .notNull()
      .default('base'),
    /** The only reading, or the peak reading. */
    value: real(),
    offPeakValue: real(),
    unit: text().notNull().default(''),
    meterNumber: text().notNull().default(''),
    location: text().notNull().default(''),
    mediaId: text(),
    previousValue: real(),
    previousOffPeakValue: real(),
  },
  (table) => [index('meter_reading_report').on(table.reportId)],
);

export const keyEntries = sqliteTable(
  'key_entry',
  {
    ...metadataColumns,
    reportId: text().notNull(),
    label: text().notNull(),
    purpose: text().notNull().default(''),
    order: real().notNull().default(0),
    count: integer().notNull().default(1),
    previousCount: integer(),
  },
  (table) => [index('key_entry_report').on(table.reportId)],
);

export type Report = typeof reports.$inferSelect;
export type ReportParty = typeof reportParties.$inferSelect;
export type Room = typeof rooms.$inferSelect;
export type Item = typeof items.$inferSelect;
export type MeterReading = typeof meterReadings.$inferSelect;
export type KeyEntry = typeof keyEntries.$inferSelect;
