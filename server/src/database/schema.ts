import {
  customType,
  foreignKey,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from "drizzle-orm/pg-core";

const bytea = customType<{ data: Buffer<ArrayBuffer> }>({ dataType: () => "bytea" });

/** Rows are never updated or deleted: installed apps and CDN caches rely on their bytes. */
export const audioFiles = pgTable(
  "audio_files",
  {
    audioKey: text("audio_key").notNull(),
    audioVersion: integer("audio_version").notNull(),
    sha256: text("sha256").notNull(),
    bytes: bytea("bytes").notNull(),
    publishedAt: timestamp("published_at", { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.audioKey, table.audioVersion] })],
);

export const lessons = pgTable(
  "lessons",
  {
    id: text("id").primaryKey(),
    bookIndex: integer("book_index").notNull().unique(),
    audioKey: text("audio_key").notNull(),
    audioVersion: integer("audio_version").notNull(),
    timingHash: text("timing_hash").notNull(),
  },
  (table) => [
    foreignKey({
      name: "lessons_audio_file_fk",
      columns: [table.audioKey, table.audioVersion],
      foreignColumns: [audioFiles.audioKey, audioFiles.audioVersion],
    }),
  ],
);
