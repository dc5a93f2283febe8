ALTER TABLE "waiting_pushes" ADD COLUMN "has_failed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "saved_trips" ADD COLUMN "is_habit" boolean DEFAULT false NOT NULL;