DROP INDEX "sides_by_user";--> statement-breakpoint
CREATE INDEX "evidence_with_note" ON "evidence" USING btree ("app_id","submitted_at","id") WHERE "evidence"."note" is not null;--> statement-breakpoint
CREATE INDEX "users_deleted" ON "users" USING btree ("id") WHERE "users"."status" = 'deleted';--> statement-breakpoint
CREATE INDEX "sides_by_user" ON "sides" USING btree ("user_id","partnership_id");