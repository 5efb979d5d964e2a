import type { PhotoMode, StyleTags, Turn } from "@antique-show/types";
import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

// These describe the tables that `migrations.ts` builds. Times are milliseconds since the epoch.

const flag = () => integer({ mode: "boolean" }).notNull();
const json = <T>() => text({ mode: "json" }).$type<T>();

/** What the catalogue last said of each saved thing, so that it outlives its record. */
export const savedPlaces = sqliteTable("saved_places", {
  id: text().primaryKey(),
  name: text().notNull(),
  vendorId: text(),
  vendorName: text(),
  venueName: text().notNull(),
  booth: text(),
  lat: real().notNull(),
  lon: real().notNull(),
  listed: flag(),
});

export const favourites = sqliteTable("favourites", {
  id: text().primaryKey(),
  targetType: text({ enum: ["venue", "vendor", "item"] }).notNull(),
  targetId: text().notNull(),
  note: text().notNull().default(""),
  createdAt: integer().notNull(),
});

export const mustVisits = sqliteTable("must_visits", {
  id: text().primaryKey(),
  vendorId: text().notNull(),
  position: integer().notNull(),
  visited: flag().default(false),
  addedAt: integer().notNull(),
});

export const parkingSpots = sqliteTable("parking_spots", {
  id: text().primaryKey(),
  lat: real().notNull(),
  lon: real().notNull(),
  label: text().notNull(),
  savedAt: integer().notNull(),
});

export const photoQueries = sqliteTable("photo_queries", {
  id: text().primaryKey(),
  mode: text().$type<PhotoMode>().notNull(),
  /** What is looked for. */
  tags: json<StyleTags>().notNull(),
  seen: json<StyleTags>().notNull(),
  choices: json<unknown>().notNull(),
  createdAt: integer().notNull(),
});

export const chatMessages = sqliteTable("chat_messages", {
  id: text().primaryKey(),
  role: text().$type<Turn["role"]>().notNull(),
  text: text().notNull(),
  citedIds: json<string[]>().notNull(),
  createdAt: integer().notNull(),
});

/** The last alert for each vendor. */
export const alertLog = sqliteTable("alert_log", {
  vendorId: text().primaryKey(),
  firedAt: integer().notNull(),
});

/** The show's dates, for the background task, which never reads the catalogue. At most one row. */
export const showDates = sqliteTable("show_dates", {
  startDate: text().notNull(),
  endDate: text().notNull(),
  timeZone: text().notNull(),
});

/** Exactly one row. */
export const settings = sqliteTable("settings", {
  units: text({ enum: ["mi", "km"] }).notNull(),
  alertRadiusM: integer().notNull(),
  alertsEnabled: flag(),
  /** Why alerts went off, kept until the visitor has seen it. */
  alertsObstacle: text({
    enum: ["notifications", "servicesOff", "location", "precise", "always", "failed"],
  }),
});
