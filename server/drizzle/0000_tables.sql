CREATE TABLE "known_installs" (
	"user_id" uuid NOT NULL,
	"install_hash" text NOT NULL,
	"signed_in_at" timestamp with time zone NOT NULL,
	CONSTRAINT "known_installs_user_id_install_hash_pk" PRIMARY KEY("user_id","install_hash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"used_at" timestamp with time zone NOT NULL,
	"push_token" text,
	"platform" text DEFAULT 'android' NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash"),
	CONSTRAINT "sessions_push_token_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"address_hash" text NOT NULL,
	"install_hash" text NOT NULL,
	"reserved" boolean NOT NULL,
	"code_hash" text NOT NULL,
	"tries_left" smallint NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sign_in_codes_address_hash_install_hash_pk" PRIMARY KEY("address_hash","install_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"phone" text,
	"editor" boolean DEFAULT false NOT NULL,
	"notify" boolean DEFAULT true NOT NULL,
	"threshold_min" smallint DEFAULT 5 NOT NULL,
	"evening_before" boolean DEFAULT true NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "job_runners" (
	"id" text PRIMARY KEY NOT NULL,
	"seen_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_records" (
	"user_id" uuid NOT NULL,
	"record_key" text NOT NULL,
	"told" json NOT NULL,
	"arrival_ms" bigint NOT NULL,
	CONSTRAINT "push_records_user_id_record_key_pk" PRIMARY KEY("user_id","record_key")
);
--> statement-breakpoint
CREATE TABLE "waiting_pushes" (
	"ref" bigint NOT NULL,
	"session_id" uuid NOT NULL,
	"parcel" uuid NOT NULL,
	"day" text NOT NULL,
	"reason" text NOT NULL,
	"title" text NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "waiting_pushes_ref_session_id_pk" PRIMARY KEY("ref","session_id")
);
--> statement-breakpoint
CREATE TABLE "edit_log" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "edit_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp with time zone NOT NULL,
	"editor" text NOT NULL,
	"via" text,
	"action" text NOT NULL,
	"subject" text NOT NULL,
	"record_id" uuid NOT NULL,
	"station_ids" text[] NOT NULL,
	"label" text NOT NULL,
	"place" text NOT NULL,
	"fields" jsonb NOT NULL,
	"words" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "facilities" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"words" "tsvector" NOT NULL,
	"station_id" text NOT NULL,
	"station_name" text NOT NULL,
	"category" text NOT NULL,
	"description" text NOT NULL,
	"location" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shops" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"words" "tsvector" NOT NULL,
	"station_id" text NOT NULL,
	"station_name" text NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"opening_hours" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "step_free_states" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"words" "tsvector" NOT NULL,
	"station_id" text NOT NULL,
	"station_name" text NOT NULL,
	"step_free" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "written_disruptions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"updated_by" text NOT NULL,
	"words" "tsvector" NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"route" text NOT NULL,
	"cause" text NOT NULL,
	"advice" text NOT NULL,
	"alternative_transport" text NOT NULL,
	"stations" jsonb NOT NULL,
	"may_not_run" boolean NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"category" text NOT NULL,
	"status" text DEFAULT 'new' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"words" "tsvector" NOT NULL,
	"message" text NOT NULL,
	"app_version" text NOT NULL,
	"language" text NOT NULL,
	"answers" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feedback_senders" (
	"feedback_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"reply_to" text
);
--> statement-breakpoint
CREATE TABLE "live_messages" (
	"source" text PRIMARY KEY NOT NULL,
	"revision" uuid NOT NULL,
	"bytes" "bytea" NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	"alerts_since" jsonb NOT NULL,
	"last_matching" "bytea"
);
--> statement-breakpoint
CREATE TABLE "known_stations" (
	"id" text PRIMARY KEY NOT NULL,
	"station_id" text NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "timetable_chunks" (
	"hash" text NOT NULL,
	"position" integer NOT NULL,
	"bytes" "bytea" NOT NULL,
	CONSTRAINT "timetable_chunks_hash_position_pk" PRIMARY KEY("hash","position")
);
--> statement-breakpoint
CREATE TABLE "timetable_files" (
	"hash" text PRIMARY KEY NOT NULL,
	"age" integer NOT NULL,
	"first_day" integer NOT NULL,
	"last_day" integer NOT NULL,
	"overrun_days" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "timetable_sources" (
	"source" text PRIMARY KEY NOT NULL,
	"hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "allowances" (
	"key" text PRIMARY KEY NOT NULL,
	"spent" integer NOT NULL,
	"lapses_at_ms" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "place_credits" (
	"name" text PRIMARY KEY NOT NULL,
	"url" text,
	"licence" text,
	"revision" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "place_words" (
	"key" text collate "C" PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "places_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"family" text NOT NULL,
	"type" text NOT NULL,
	"name" text NOT NULL,
	"town" text NOT NULL,
	"detail" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"size" integer NOT NULL,
	"keys" "tsvector" NOT NULL,
	"doors" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_trips" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "deleted_trips_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "saved_journeys" (
	"ref" bigint PRIMARY KEY NOT NULL,
	"query" json NOT NULL,
	"journey" json NOT NULL,
	"original" json
);
--> statement-breakpoint
CREATE TABLE "saved_trips" (
	"ref" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "saved_trips_ref_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"created_at_ms" bigint NOT NULL,
	"revision" integer NOT NULL,
	"notify" boolean NOT NULL,
	"threshold_min" smallint NOT NULL,
	"repetition" json NOT NULL,
	"day" text NOT NULL,
	"from_day" text NOT NULL,
	"familiar_mark" text NOT NULL,
	"outline_key" text NOT NULL,
	"record_key" text NOT NULL,
	"walk_before_ms" bigint NOT NULL,
	"walk_after_ms" bigint NOT NULL,
	"arrival_ms" bigint NOT NULL,
	"expires_at_ms" bigint,
	"due_at_ms" bigint,
	"plan_version" text NOT NULL,
	"checked_at_ms" bigint,
	CONSTRAINT "saved_trips_user_id_id_unique" UNIQUE("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "street_tiles" (
	"cell" integer PRIMARY KEY NOT NULL,
	"names" json NOT NULL,
	"nodes" "bytea" NOT NULL,
	"segments" "bytea" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "known_installs" ADD CONSTRAINT "known_installs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_records" ADD CONSTRAINT "push_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waiting_pushes" ADD CONSTRAINT "waiting_pushes_ref_saved_trips_ref_fk" FOREIGN KEY ("ref") REFERENCES "public"."saved_trips"("ref") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waiting_pushes" ADD CONSTRAINT "waiting_pushes_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback_senders" ADD CONSTRAINT "feedback_senders_feedback_id_feedback_id_fk" FOREIGN KEY ("feedback_id") REFERENCES "public"."feedback"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback_senders" ADD CONSTRAINT "feedback_senders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timetable_chunks" ADD CONSTRAINT "timetable_chunks_hash_timetable_files_hash_fk" FOREIGN KEY ("hash") REFERENCES "public"."timetable_files"("hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_trips" ADD CONSTRAINT "deleted_trips_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_journeys" ADD CONSTRAINT "saved_journeys_ref_saved_trips_ref_fk" FOREIGN KEY ("ref") REFERENCES "public"."saved_trips"("ref") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_trips" ADD CONSTRAINT "saved_trips_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "waiting_pushes_session_id_index" ON "waiting_pushes" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "waiting_pushes_parcel_index" ON "waiting_pushes" USING btree ("parcel");--> statement-breakpoint
CREATE INDEX "edit_log_record_id_index" ON "edit_log" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "edit_log_subject_id_index" ON "edit_log" USING btree ("subject","id");--> statement-breakpoint
CREATE INDEX "edit_log_station_ids_index" ON "edit_log" USING gin ("station_ids");--> statement-breakpoint
CREATE INDEX "edit_log_words_index" ON "edit_log" USING gin ("words");--> statement-breakpoint
CREATE INDEX "facilities_station_id_index" ON "facilities" USING btree ("station_id");--> statement-breakpoint
CREATE INDEX "shops_station_id_index" ON "shops" USING btree ("station_id");--> statement-breakpoint
CREATE INDEX "written_disruptions_ends_at_index" ON "written_disruptions" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "feedback_created_at_id_index" ON "feedback" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "feedback_status_created_at_id_index" ON "feedback" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "feedback_category_created_at_id_index" ON "feedback" USING btree ("category","created_at","id");--> statement-breakpoint
CREATE INDEX "feedback_words_index" ON "feedback" USING gin ("words");--> statement-breakpoint
CREATE INDEX "feedback_senders_user_id_index" ON "feedback_senders" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "feedback_senders_reply_to_index" ON "feedback_senders" USING btree ("reply_to");--> statement-breakpoint
CREATE INDEX "places_family_idx" ON "places" USING btree ("family");--> statement-breakpoint
CREATE INDEX "places_keys_idx" ON "places" USING gin ("keys");--> statement-breakpoint
CREATE INDEX "saved_trips_due_at_ms_outline_key_ref_index" ON "saved_trips" USING btree ("due_at_ms","outline_key","ref") WHERE "saved_trips"."due_at_ms" is not null;