CREATE TYPE "public"."admission" AS ENUM('email_list', 'google_group');--> statement-breakpoint
CREATE TYPE "public"."app_status" AS ENUM('listed', 'unlisted');--> statement-breakpoint
CREATE TYPE "public"."purchase_status" AS ENUM('pending', 'paid', 'failed');--> statement-breakpoint
CREATE TYPE "public"."message_tag" AS ENUM('bug', 'idea', 'praise');--> statement-breakpoint
CREATE TYPE "public"."evidence_state" AS ENUM('submitted', 'approved', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."image_kind" AS ENUM('icon', 'screenshot');--> statement-breakpoint
CREATE TYPE "public"."close_cause" AS ENUM('withdrawn', 'expired', 'left', 'app_deleted', 'account_deleted');--> statement-breakpoint
CREATE TYPE "public"."partnership_status" AS ENUM('pending', 'active', 'completed', 'declined', 'cancelled', 'ended');--> statement-breakpoint
CREATE TYPE "public"."user_status" AS ENUM('active', 'deleted');--> statement-breakpoint
CREATE TABLE "apps" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"client_id" uuid,
	"name" text NOT NULL,
	"package_name" text NOT NULL,
	"test_link" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"category" text NOT NULL,
	"icon_id" uuid,
	"status" "app_status" DEFAULT 'listed' NOT NULL,
	"admission" "admission" DEFAULT 'email_list' NOT NULL,
	"group_link" text,
	"instructions" text,
	"needs" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"boost_until" timestamp (3) with time zone,
	"boosted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"search_text" text DEFAULT '' NOT NULL,
	"search_names" text DEFAULT '' NOT NULL,
	CONSTRAINT "apps_deleted_is_unlisted" CHECK ("apps"."deleted_at" is null or not "apps"."status" = 'listed'),
	CONSTRAINT "apps_group_has_link" CHECK ("apps"."admission" <> 'google_group' or "apps"."group_link" is not null)
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"sign_in_id" uuid NOT NULL,
	"serial" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"address_hash" text NOT NULL,
	"client_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"wrong_tries" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"spent_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"last_issued" integer DEFAULT 0 NOT NULL,
	"last_used" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "boost_purchases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"app_id" uuid NOT NULL,
	"payment_ref" text NOT NULL,
	"amount_minor" integer NOT NULL,
	"currency" text NOT NULL,
	"days" integer DEFAULT 7 NOT NULL,
	"status" "purchase_status" NOT NULL,
	"boost_until" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "boost_purchases_payment_ref" UNIQUE("payment_ref")
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"partnership_id" uuid PRIMARY KEY NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"last_activity_at" timestamp (3) with time zone NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"is_sealed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"partnership_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"text" text NOT NULL,
	"search_text" text NOT NULL,
	"tag" "message_tag",
	"quoted_message_id" uuid,
	"quoted_evidence_id" uuid,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "read_markers" (
	"partnership_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"last_read_seq" integer DEFAULT 0 NOT NULL,
	"last_read_at" timestamp (3) with time zone,
	"unread_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "read_markers_user_id_partnership_id_pk" PRIMARY KEY("user_id","partnership_id"),
	CONSTRAINT "read_markers_unread_count" CHECK ("read_markers"."unread_count" >= 0)
);
--> statement-breakpoint
CREATE TABLE "app_ranks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"rank" integer NOT NULL,
	"category" text NOT NULL,
	"listed" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "evidence" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"partnership_id" uuid NOT NULL,
	"tester_id" uuid NOT NULL,
	"app_id" uuid NOT NULL,
	"client_id" uuid,
	"day_number" integer NOT NULL,
	"attempt" integer DEFAULT 1 NOT NULL,
	"image_refs" uuid[] NOT NULL,
	"reuses" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"note" text,
	"shows_obstacle" boolean DEFAULT false NOT NULL,
	"state" "evidence_state" DEFAULT 'submitted' NOT NULL,
	"auto_approved" boolean DEFAULT false NOT NULL,
	"reject_reason" text,
	"second_look_asked_at" timestamp (3) with time zone,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"reviewed_at" timestamp (3) with time zone,
	CONSTRAINT "evidence_day_in_test" CHECK ("evidence"."day_number" between 1 and 14),
	CONSTRAINT "evidence_image_count" CHECK (cardinality("evidence"."image_refs") <= 3)
);
--> statement-breakpoint
CREATE TABLE "images" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "image_kind" NOT NULL,
	"owner_id" uuid NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"pixel_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"discard_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "digest_pauses" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"actor_id" uuid,
	"partnership_id" uuid,
	"evidence_id" uuid,
	"app_id" uuid,
	"feedback_id" uuid,
	"count" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"seen_at" timestamp (3) with time zone,
	"digested_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "day_warnings" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"warned_on" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "partnerships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"requester_id" uuid NOT NULL,
	"requester_app_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"recipient_app_id" uuid NOT NULL,
	"client_id" uuid,
	"note" text,
	"status" "partnership_status" DEFAULT 'pending' NOT NULL,
	"start_date" date,
	"accepted_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	"close_cause" "close_cause",
	"ended_by" uuid,
	"end_reason" text,
	"left_early" boolean DEFAULT false NOT NULL,
	"settle_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "partnerships_two_people" CHECK ("partnerships"."requester_id" <> "partnerships"."recipient_id"),
	CONSTRAINT "partnerships_started_has_date" CHECK (("partnerships"."status" in ('active', 'completed', 'ended')) = ("partnerships"."start_date" is not null))
);
--> statement-breakpoint
CREATE TABLE "sides" (
	"partnership_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"partner_id" uuid NOT NULL,
	"own_app_id" uuid NOT NULL,
	"tested_app_id" uuid NOT NULL,
	"play_email_shared_at" timestamp (3) with time zone,
	"admitted_at" timestamp (3) with time zone,
	"opted_in_at" timestamp (3) with time zone,
	"installed_at" timestamp (3) with time zone,
	"obstacle" text,
	"obstacle_reported_at" timestamp (3) with time zone,
	"obstacle_cleared_at" timestamp (3) with time zone,
	"nudged_at" timestamp (3) with time zone,
	"restarted_at" timestamp (3) with time zone,
	"testing_since" timestamp (3) with time zone,
	"completed_count" integer DEFAULT 0 NOT NULL,
	"due_days" integer DEFAULT 0 NOT NULL,
	"approved_days" integer DEFAULT 0 NOT NULL,
	"active_count" integer DEFAULT 0 NOT NULL,
	"left_early_count" integer DEFAULT 0 NOT NULL,
	"reviews_given" integer DEFAULT 0 NOT NULL,
	"approvals_given" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "sides_partnership_id_user_id_pk" PRIMARY KEY("partnership_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "fixes" (
	"feedback_id" uuid PRIMARY KEY NOT NULL,
	"app_id" uuid NOT NULL,
	"version" text NOT NULL,
	"fixed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "outside_testers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"app_id" uuid NOT NULL,
	"label" text NOT NULL,
	"opted_in_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "promises" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"app_id" uuid NOT NULL,
	"tester_id" uuid NOT NULL,
	"promised_at" timestamp (3) with time zone NOT NULL,
	"opted_in_since" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "tester_counts" (
	"app_id" uuid PRIMARY KEY NOT NULL,
	"tester_count" integer DEFAULT 0 NOT NULL,
	"apply_at" timestamp (3) with time zone,
	"has_arrived" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tester_marks" (
	"app_id" uuid NOT NULL,
	"tester_id" uuid NOT NULL,
	"asked_to_stay_at" timestamp (3) with time zone,
	"has_answered" boolean DEFAULT false NOT NULL,
	"released_at" timestamp (3) with time zone,
	"is_counted" boolean DEFAULT true NOT NULL,
	CONSTRAINT "tester_marks_app_id_tester_id_pk" PRIMARY KEY("app_id","tester_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reported_id" uuid NOT NULL,
	"partnership_id" uuid,
	"evidence_id" uuid,
	"app_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"package_name" text NOT NULL,
	"reporter_days" text[],
	"reported_days" text[],
	"created_at" timestamp (3) with time zone NOT NULL,
	"handled_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "blocks_two_people" CHECK ("blocks"."blocker_id" <> "blocks"."blocked_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text,
	"display_name" text,
	"bio" text,
	"play_email" text,
	"push_token" text,
	"notify_prefs" jsonb DEFAULT '{"requests":true,"evidence":true,"chat":true}'::jsonb NOT NULL,
	"mail_digest" boolean DEFAULT true NOT NULL,
	"status" "user_status" DEFAULT 'active' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"terms_accepted_at" timestamp (3) with time zone,
	"last_active_on" date,
	"suspended_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"completed_count" integer DEFAULT 0 NOT NULL,
	"due_days" integer DEFAULT 0 NOT NULL,
	"approved_days" integer DEFAULT 0 NOT NULL,
	"active_count" integer DEFAULT 0 NOT NULL,
	"left_early_count" integer DEFAULT 0 NOT NULL,
	"reviews_given" integer DEFAULT 0 NOT NULL,
	"approvals_given" integer DEFAULT 0 NOT NULL,
	"reliability_rank" integer GENERATED ALWAYS AS (case when due_days = 0 then 1 when approved_days = 0 then 0 else (
  1000000 * (approved_days + 1.9208
    - 1.96 * sqrt(approved_days::float8 * abs(due_days - approved_days) / due_days + 0.9604)
  ) / (due_days + 3.8416))::int end) STORED NOT NULL,
	CONSTRAINT "users_auth_subject" UNIQUE("auth_subject"),
	CONSTRAINT "users_approved_within_due" CHECK ("users"."approved_days" between 0 and "users"."due_days"),
	CONSTRAINT "users_active_cap" CHECK ("users"."active_count" between 0 and 20)
);
--> statement-breakpoint
ALTER TABLE "apps" ADD CONSTRAINT "apps_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "apps" ADD CONSTRAINT "apps_icon_id_images_id_fk" FOREIGN KEY ("icon_id") REFERENCES "public"."images"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_sign_in_id_sign_ins_id_fk" FOREIGN KEY ("sign_in_id") REFERENCES "public"."sign_ins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "boost_purchases" ADD CONSTRAINT "boost_purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "boost_purchases" ADD CONSTRAINT "boost_purchases_app_id_apps_id_fk" FOREIGN KEY ("app_id") REFERENCES "public"."apps"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_partnership_id_partnerships_id_fk" FOREIGN KEY ("partnership_id") REFERENCES "public"."partnerships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_partnership_id_partnerships_id_fk" FOREIGN KEY ("partnership_id") REFERENCES "public"."partnerships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_quoted_message_id_messages_id_fk" FOREIGN KEY ("quoted_message_id") REFERENCES "public"."messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_quoted_evidence_id_evidence_id_fk" FOREIGN KEY ("quoted_evidence_id") REFERENCES "public"."evidence"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_markers" ADD CONSTRAINT "read_markers_partnership_id_partnerships_id_fk" FOREIGN KEY ("partnership_id") REFERENCES "public"."partnerships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_markers" ADD CONSTRAINT "read_markers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "app_ranks" ADD CONSTRAINT "app_ranks_id_apps_id_fk" FOREIGN KEY ("id") REFERENCES "public"."apps"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "app_ranks" ADD CONSTRAINT "app_ranks_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evidence" ADD CONSTRAINT "evidence_partnership_id_partnerships_id_fk" FOREIGN KEY ("partnership_id") REFERENCES "public"."partnerships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evidence" ADD CONSTRAINT "evidence_tester_id_users_id_fk" FOREIGN KEY ("tester_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evidence" ADD CONSTRAINT "evidence_app_id_apps_id_fk" FOREIGN KEY ("app_id") REFERENCES "public"."apps"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "images" ADD CONSTRAINT "images_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "digest_pauses" ADD CONSTRAINT "digest_pauses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_partnership_id_partnerships_id_fk" FOREIGN KEY ("partnership_id") REFERENCES "public"."partnerships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_evidence_id_evidence_id_fk" FOREIGN KEY ("evidence_id") REFERENCES "public"."evidence"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_app_id_apps_id_fk" FOREIGN KEY ("app_id") REFERENCES "public"."apps"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_feedback_id_fixes_feedback_id_fk" FOREIGN KEY ("feedback_id") REFERENCES "public"."fixes"("feedback_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "day_warnings" ADD CONSTRAINT "day_warnings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partnerships" ADD CONSTRAINT "partnerships_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partnerships" ADD CONSTRAINT "partnerships_requester_app_id_apps_id_fk" FOREIGN KEY ("requester_app_id") REFERENCES "public"."apps"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partnerships" ADD CONSTRAINT "partnerships_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partnerships" ADD CONSTRAINT "partnerships_recipient_app_id_apps_id_fk" FOREIGN KEY ("recipient_app_id") REFERENCES "public"."apps"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partnerships" ADD CONSTRAINT "partnerships_ended_by_users_id_fk" FOREIGN KEY ("ended_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sides" ADD CONSTRAINT "sides_partnership_id_partnerships_id_fk" FOREIGN KEY ("partnership_id") REFERENCES "public"."partnerships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sides" ADD CONSTRAINT "sides_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sides" ADD CONSTRAINT "sides_partner_id_users_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sides" ADD CONSTRAINT "sides_own_app_id_apps_id_fk" FOREIGN KEY ("own_app_id") REFERENCES "public"."apps"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sides" ADD CONSTRAINT "sides_tested_app_id_apps_id_fk" FOREIGN KEY ("tested_app_id") REFERENCES "public"."apps"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fixes" ADD CONSTRAINT "fixes_app_id_apps_id_fk" FOREIGN KEY ("app_id") REFERENCES "public"."apps"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outside_testers" ADD CONSTRAINT "outside_testers_app_id_apps_id_fk" FOREIGN KEY ("app_id") REFERENCES "public"."apps"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promises" ADD CONSTRAINT "promises_app_id_apps_id_fk" FOREIGN KEY ("app_id") REFERENCES "public"."apps"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promises" ADD CONSTRAINT "promises_tester_id_users_id_fk" FOREIGN KEY ("tester_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tester_counts" ADD CONSTRAINT "tester_counts_app_id_apps_id_fk" FOREIGN KEY ("app_id") REFERENCES "public"."apps"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tester_marks" ADD CONSTRAINT "tester_marks_app_id_apps_id_fk" FOREIGN KEY ("app_id") REFERENCES "public"."apps"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tester_marks" ADD CONSTRAINT "tester_marks_tester_id_users_id_fk" FOREIGN KEY ("tester_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reported_id_users_id_fk" FOREIGN KEY ("reported_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_partnership_id_partnerships_id_fk" FOREIGN KEY ("partnership_id") REFERENCES "public"."partnerships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_evidence_id_evidence_id_fk" FOREIGN KEY ("evidence_id") REFERENCES "public"."evidence"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_app_id_apps_id_fk" FOREIGN KEY ("app_id") REFERENCES "public"."apps"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "apps_package_per_owner" ON "apps" USING btree ("owner_id","package_name") WHERE "apps"."deleted_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "apps_client_id" ON "apps" USING btree ("owner_id","client_id") WHERE "apps"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "apps_newest" ON "apps" USING btree ("created_at","id") WHERE "apps"."status" = 'listed';--> statement-breakpoint
CREATE INDEX "apps_newest_in_category" ON "apps" USING btree ("category","created_at","id") WHERE "apps"."status" = 'listed';--> statement-breakpoint
CREATE INDEX "apps_boosted" ON "apps" USING btree ("boosted_at","id","boost_until") WHERE "apps"."status" = 'listed' and "apps"."boosted_at" is not null;--> statement-breakpoint
CREATE INDEX "apps_boosted_in_category" ON "apps" USING btree ("category","boosted_at","id","boost_until") WHERE "apps"."status" = 'listed' and "apps"."boosted_at" is not null;--> statement-breakpoint
CREATE INDEX "apps_search" ON "apps" USING gin (search_keys("search_text", "search_names", "category")) WITH (fastupdate=false) WHERE "apps"."status" = 'listed';--> statement-breakpoint
CREATE INDEX "apps_by_icon" ON "apps" USING btree ("icon_id") WHERE "apps"."icon_id" is not null;--> statement-breakpoint
CREATE INDEX "refresh_tokens_by_sign_in" ON "refresh_tokens" USING btree ("sign_in_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_by_expiry" ON "refresh_tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_by_address" ON "sign_in_codes" USING btree ("address_hash");--> statement-breakpoint
CREATE INDEX "sign_in_codes_by_client" ON "sign_in_codes" USING btree ("client_hash");--> statement-breakpoint
CREATE INDEX "sign_in_codes_oldest" ON "sign_in_codes" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "sign_ins_by_user" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_ins_by_expiry" ON "sign_ins" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_in_order" ON "messages" USING btree ("partnership_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_client_id" ON "messages" USING btree ("sender_id","client_id");--> statement-breakpoint
CREATE INDEX "messages_tagged" ON "messages" USING btree ("partnership_id","sender_id") WHERE "messages"."tag" is not null;--> statement-breakpoint
CREATE INDEX "app_ranks_by_owner" ON "app_ranks" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "app_ranks_best" ON "app_ranks" USING btree ("rank","created_at","id") WHERE "app_ranks"."listed";--> statement-breakpoint
CREATE INDEX "app_ranks_best_in_category" ON "app_ranks" USING btree ("category","rank","created_at","id") WHERE "app_ranks"."listed";--> statement-breakpoint
CREATE UNIQUE INDEX "evidence_attempts" ON "evidence" USING btree ("partnership_id","tester_id","day_number","attempt");--> statement-breakpoint
CREATE UNIQUE INDEX "evidence_client_id" ON "evidence" USING btree ("tester_id","client_id");--> statement-breakpoint
CREATE INDEX "evidence_awaiting_review" ON "evidence" USING btree ("app_id","submitted_at") WHERE "evidence"."state" = 'submitted';--> statement-breakpoint
CREATE INDEX "images_by_owner" ON "images" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "images_to_discard" ON "images" USING btree ("discard_at") WHERE "images"."discard_at" is not null;--> statement-breakpoint
CREATE INDEX "notifications_newest" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unseen" ON "notifications" USING btree ("user_id","created_at","id") WHERE "notifications"."seen_at" is null;--> statement-breakpoint
CREATE INDEX "notifications_to_mail" ON "notifications" USING btree ("user_id","created_at") WHERE "notifications"."type" in ('request_received', 'request_accepted', 'evidence_rejected', 'nudge') and "notifications"."seen_at" is null and "notifications"."digested_at" is null;--> statement-breakpoint
CREATE INDEX "notifications_oldest" ON "notifications" USING btree ("created_at") WHERE ("notifications"."type" <> 'message' or "notifications"."seen_at" is not null);--> statement-breakpoint
CREATE INDEX "notifications_by_feedback" ON "notifications" USING btree ("feedback_id") WHERE "notifications"."feedback_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_one_run_of_messages" ON "notifications" USING btree ("user_id","partnership_id") WHERE "notifications"."type" = 'message' and "notifications"."seen_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "partnerships_one_open_per_pair" ON "partnerships" USING btree (least("requester_app_id", "recipient_app_id"),greatest("requester_app_id", "recipient_app_id")) WHERE "partnerships"."status" in ('pending', 'active');--> statement-breakpoint
CREATE UNIQUE INDEX "partnerships_client_id" ON "partnerships" USING btree ("requester_id","client_id");--> statement-breakpoint
CREATE INDEX "partnerships_by_requester" ON "partnerships" USING btree ("requester_id","status");--> statement-breakpoint
CREATE INDEX "partnerships_by_recipient" ON "partnerships" USING btree ("recipient_id","status");--> statement-breakpoint
CREATE INDEX "partnerships_to_settle" ON "partnerships" USING btree ("settle_at") WHERE "partnerships"."settle_at" is not null;--> statement-breakpoint
CREATE INDEX "sides_by_user" ON "sides" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sides_by_tested_app" ON "sides" USING btree ("tested_app_id");--> statement-breakpoint
CREATE INDEX "fixes_by_app" ON "fixes" USING btree ("app_id");--> statement-breakpoint
CREATE INDEX "outside_testers_by_app" ON "outside_testers" USING btree ("app_id");--> statement-breakpoint
CREATE INDEX "promises_by_app" ON "promises" USING btree ("app_id");--> statement-breakpoint
CREATE INDEX "promises_by_tester" ON "promises" USING btree ("tester_id");--> statement-breakpoint
CREATE UNIQUE INDEX "promises_one_open" ON "promises" USING btree ("tester_id","app_id") WHERE "promises"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "tester_counts_awaited" ON "tester_counts" USING btree ("apply_at") WHERE "tester_counts"."apply_at" is not null and not "tester_counts"."has_arrived";--> statement-breakpoint
CREATE INDEX "tester_marks_by_tester" ON "tester_marks" USING btree ("tester_id");--> statement-breakpoint
CREATE INDEX "reports_by_reporter" ON "reports" USING btree ("reporter_id","created_at");--> statement-breakpoint
CREATE INDEX "reports_by_reported" ON "reports" USING btree ("reported_id");--> statement-breakpoint
CREATE INDEX "blocks_by_blocked" ON "blocks" USING btree ("blocked_id","blocker_id");