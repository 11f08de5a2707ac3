import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { metadataColumns } from '../columns';

const supplyModes = ['individual', 'collective'] as const;
const energySources = [
  'electricity',
  'gas',
  'oil',
  'wood',
  'heat_pump',
  'district',
  'other',
] as const;

export const properties = sqliteTable('property', {
  ...metadataColumns,
  addressLine1: text().notNull(),
  addressLine2: text(),
  postcode: text().notNull(),
  city: text().notNull(),
  type: text({ enum: ['flat', 'house', 'other'] })
    .notNull()
    .default('flat'),
  surfaceM2: real(),
  roomCount: integer(),
  isFurnished: integer({ mode: 'boolean' }).notNull().default(false),
  floorNumber: text(),
  doorNumber: text(),
  heatingMode: text({ enum: supplyModes }),
  heatingEnergy: text({ enum: energySources }),
  hotWaterMode: text({ enum: supplyModes }),
  hotWaterEnergy: text({ enum: energySources }),
  notes: text(),
});

export const contacts = sqliteTable('contact', {
  ...metadataColumns,
  fullName: text().notNull(),
  role: text({ enum: ['tenant', 'landlord', 'agent', 'other'] })
    .notNull()
    .default('other'),
  isCompany: integer({ mode: 'boolean' }).notNull().default(false),
  email: text(),
  phone: text(),
  address: text(),
});

export const roomTemplates = sqliteTable('room_template', {
  ...metadataColumns,
  name: text().notNull(),
  roomType: text().notNull().default('other'),
  defaultItems: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
});

export type Property = typeof properties.$inferSelect;
export type Contact = typeof contacts.$inferSelect;
export type RoomTemplate = typeof roomTemplates.$inferSelect;
