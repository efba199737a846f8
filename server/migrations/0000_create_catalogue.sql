CREATE TABLE "audio_files" (
	"audio_key" text NOT NULL,
	"audio_version" integer NOT NULL,
	"sha256" text NOT NULL,
	"bytes" "bytea" NOT NULL,
	"published_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "audio_files_audio_key_audio_version_pk" PRIMARY KEY("audio_key","audio_version")
);
--> statement-breakpoint
CREATE TABLE "lessons" (
	"id" text PRIMARY KEY NOT NULL,
	"book_index" integer NOT NULL,
	"audio_key" text NOT NULL,
	"audio_version" integer NOT NULL,
	"timing_hash" text NOT NULL,
	CONSTRAINT "lessons_book_index_unique" UNIQUE("book_index")
);
--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_audio_file_fk" FOREIGN KEY ("audio_key","audio_version") REFERENCES "public"."audio_files"("audio_key","audio_version") ON DELETE no action ON UPDATE no action;