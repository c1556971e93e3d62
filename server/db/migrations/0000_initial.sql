CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"has_profile" boolean DEFAULT false NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"name_key" text DEFAULT '' NOT NULL,
	"unit" text DEFAULT 'kg' NOT NULL,
	"bodyweight_kg" numeric(14, 4) DEFAULT 75 NOT NULL,
	"goal" text DEFAULT 'strength' NOT NULL,
	"days_per_week" smallint DEFAULT 3 NOT NULL,
	"bar_kg" numeric(14, 4) DEFAULT 20 NOT NULL,
	"min_plate_kg" numeric(14, 4) DEFAULT 1.25 NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"recap_opt_in" boolean DEFAULT false NOT NULL,
	"findable_by_name" boolean DEFAULT true NOT NULL,
	"warm_up_sets" boolean DEFAULT false NOT NULL,
	"notify_records" boolean DEFAULT true NOT NULL,
	"notify_invites" boolean DEFAULT true NOT NULL,
	"notify_sessions" boolean DEFAULT true NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"closed_at" timestamp with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_seen_at" timestamp with time zone NOT NULL,
	CONSTRAINT "devices_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"email" text NOT NULL,
	"purpose" text NOT NULL,
	"salt" text NOT NULL,
	"code_hash" text NOT NULL,
	"tries_left" smallint NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "email_codes_email_purpose_pk" PRIMARY KEY("email","purpose")
);
--> statement-breakpoint
CREATE TABLE "crew_members" (
	"crew_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"joined_at" timestamp with time zone NOT NULL,
	"crew_may_log" boolean DEFAULT false NOT NULL,
	CONSTRAINT "crew_members_crew_id_user_id_pk" PRIMARY KEY("crew_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "crew_removals" (
	"crew_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"removed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "crew_removals_crew_id_user_id_pk" PRIMARY KEY("crew_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "crews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"crew_id" uuid NOT NULL,
	"from_id" uuid NOT NULL,
	"to_id" uuid,
	"code" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"times_used" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "invites_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "own_exercises" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"name" text NOT NULL,
	"primary_muscle" text NOT NULL,
	"equipment" text NOT NULL,
	"loading" text NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cities" (
	"id" integer PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"region" text,
	"country" text NOT NULL,
	"whereabouts" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"population" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "city_spellings" (
	"spelling" text NOT NULL,
	"prominence" integer NOT NULL,
	"city_id" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gyms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"provider_id" text,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"address" text,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"credit" text NOT NULL,
	"approximate" boolean DEFAULT false NOT NULL,
	"added_by" uuid,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "gyms_providerId_unique" UNIQUE("provider_id")
);
--> statement-breakpoint
CREATE TABLE "home_gyms" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"gym_id" uuid NOT NULL,
	"chosen_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "exercise_totals" (
	"session_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"exercise_id" text NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"first_done_at" timestamp with time zone NOT NULL,
	"sets" integer NOT NULL,
	"top_kg" numeric(14, 4) NOT NULL,
	"top_reps" integer NOT NULL,
	CONSTRAINT "exercise_totals_session_id_user_id_exercise_id_pk" PRIMARY KEY("session_id","user_id","exercise_id")
);
--> statement-breakpoint
CREATE TABLE "session_totals" (
	"session_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"crew_id" uuid,
	"split" text NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"ranked" boolean NOT NULL,
	"volume_kg" numeric(14, 4) NOT NULL,
	"sets" integer NOT NULL,
	"records" integer NOT NULL,
	CONSTRAINT "session_totals_session_id_user_id_pk" PRIMARY KEY("session_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "imported_workouts" (
	"import_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"key" text NOT NULL,
	"set_marks" text[] NOT NULL,
	"item_ids" uuid[] NOT NULL,
	CONSTRAINT "imported_workouts_session_id_import_id_pk" PRIMARY KEY("session_id","import_id")
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"app" text NOT NULL,
	"file_name" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"status" text DEFAULT 'running' NOT NULL,
	"progress" real DEFAULT 0 NOT NULL,
	"workouts" integer DEFAULT 0 NOT NULL,
	"sets" integer DEFAULT 0 NOT NULL,
	"matches" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"created_exercise_ids" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"one_rep_max_entry_ids" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"device_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "push_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "passkey_challenges" (
	"hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" text NOT NULL,
	"counter" bigint NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_used_at" timestamp with time zone,
	CONSTRAINT "passkeys_credential_id_unique" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"user_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "blocks_user_id_blocked_id_pk" PRIMARY KEY("user_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "paid_periods" (
	"receipt_id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"plan" text NOT NULL,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pro_gifts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"days" smallint NOT NULL,
	"granted_at" timestamp with time zone NOT NULL,
	"earned_by" text,
	CONSTRAINT "pro_gifts_earned_by_unique" UNIQUE("earned_by")
);
--> statement-breakpoint
CREATE TABLE "usage" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"allowance" text NOT NULL,
	"free_month" text,
	"held_until" timestamp with time zone,
	CONSTRAINT "usage_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "recaps" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"monday" date NOT NULL,
	"unsubscribe_token" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "recaps_unsubscribe_token_unique" UNIQUE("unsubscribe_token")
);
--> statement-breakpoint
CREATE TABLE "exercise_notes" (
	"user_id" uuid NOT NULL,
	"exercise_id" text NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "exercise_notes_user_id_exercise_id_pk" PRIMARY KEY("user_id","exercise_id")
);
--> statement-breakpoint
CREATE TABLE "lifts" (
	"user_id" uuid NOT NULL,
	"exercise_id" text NOT NULL,
	"one_rep_max" jsonb,
	"best_set" jsonb,
	"to_beat_kg" jsonb NOT NULL,
	"last" jsonb,
	"ledger" jsonb NOT NULL,
	"resume_after" timestamp with time zone,
	CONSTRAINT "lifts_user_id_exercise_id_pk" PRIMARY KEY("user_id","exercise_id")
);
--> statement-breakpoint
CREATE TABLE "one_rep_max_entries" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"exercise_id" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"source" text NOT NULL,
	"value_kg" numeric(14, 4),
	"claim" jsonb
);
--> statement-breakpoint
CREATE TABLE "personal_records" (
	"set_log_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"user_id" uuid NOT NULL,
	"exercise_id" text NOT NULL,
	"session_id" uuid NOT NULL,
	"value_kg" numeric(14, 4) NOT NULL,
	"previous_kg" numeric(14, 4) NOT NULL,
	"achieved_at" timestamp with time zone NOT NULL,
	CONSTRAINT "personal_records_set_log_id_kind_pk" PRIMARY KEY("set_log_id","kind")
);
--> statement-breakpoint
CREATE TABLE "weigh_ins" (
	"user_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"value_kg" numeric(14, 4) NOT NULL,
	CONSTRAINT "weigh_ins_user_id_at_pk" PRIMARY KEY("user_id","at")
);
--> statement-breakpoint
CREATE TABLE "referral_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	CONSTRAINT "referral_codes_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "referrals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"referrer_id" uuid,
	"friend_id" uuid,
	"joined_at" timestamp with time zone NOT NULL,
	"upgraded_at" timestamp with time zone,
	"days_earned" smallint DEFAULT 0 NOT NULL,
	CONSTRAINT "referrals_friend_id_unique" UNIQUE("friend_id")
);
--> statement-breakpoint
CREATE TABLE "session_members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"user_id" uuid,
	"presence" text NOT NULL,
	"joined_at" timestamp with time zone,
	"engaged" boolean DEFAULT false NOT NULL,
	"brought_along" boolean DEFAULT false NOT NULL,
	"seen_at" timestamp with time zone,
	"assignments" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workout_id" uuid NOT NULL,
	"crew_id" uuid,
	"import_id" uuid,
	"host_id" uuid,
	"status" text NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"one_bar" boolean DEFAULT false NOT NULL,
	"went_live" boolean DEFAULT true NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone,
	"active_at" timestamp with time zone,
	"host_logged_at" timestamp with time zone,
	"sets_left" integer DEFAULT 0 NOT NULL,
	"item_exercises" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "set_logs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"warm_up" boolean DEFAULT false NOT NULL,
	"set_no" smallint NOT NULL,
	"exercise_id" text NOT NULL,
	"target_kg" numeric(14, 4),
	"actual_kg" numeric(14, 4) NOT NULL,
	"reps" smallint NOT NULL,
	"bodyweight_kg" numeric(14, 4),
	"rpe" real,
	"per_side" real[],
	"heart_rate" smallint,
	"done_at" timestamp with time zone NOT NULL,
	"done_ats_sent" bigint[] DEFAULT '{}' NOT NULL,
	"edited_at" timestamp with time zone DEFAULT 'epoch' NOT NULL,
	"logged_by" uuid,
	"undone" boolean DEFAULT false NOT NULL,
	"settled" boolean DEFAULT false NOT NULL,
	"settled_exercise_id" text,
	"settled_done_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "workout_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workout_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"exercise_id" text NOT NULL,
	"sets" smallint NOT NULL,
	"reps" smallint NOT NULL,
	"pct_1rm" numeric(4, 3) NOT NULL,
	"rest_sec" smallint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "workouts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"crew_id" uuid,
	"kind" text DEFAULT 'session' NOT NULL,
	"name" text,
	"generated" boolean DEFAULT false NOT NULL,
	"split" text NOT NULL,
	"muscle_groups" text[] NOT NULL,
	"equipment" text[] NOT NULL,
	"created_by" uuid,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crew_members" ADD CONSTRAINT "crew_members_crew_id_crews_id_fk" FOREIGN KEY ("crew_id") REFERENCES "public"."crews"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crew_members" ADD CONSTRAINT "crew_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crew_removals" ADD CONSTRAINT "crew_removals_crew_id_crews_id_fk" FOREIGN KEY ("crew_id") REFERENCES "public"."crews"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crew_removals" ADD CONSTRAINT "crew_removals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crews" ADD CONSTRAINT "crews_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_crew_id_crews_id_fk" FOREIGN KEY ("crew_id") REFERENCES "public"."crews"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_from_id_users_id_fk" FOREIGN KEY ("from_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_to_id_users_id_fk" FOREIGN KEY ("to_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "own_exercises" ADD CONSTRAINT "own_exercises_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gyms" ADD CONSTRAINT "gyms_added_by_users_id_fk" FOREIGN KEY ("added_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "home_gyms" ADD CONSTRAINT "home_gyms_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "home_gyms" ADD CONSTRAINT "home_gyms_gym_id_gyms_id_fk" FOREIGN KEY ("gym_id") REFERENCES "public"."gyms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exercise_totals" ADD CONSTRAINT "exercise_totals_session_fk" FOREIGN KEY ("session_id","user_id") REFERENCES "public"."session_totals"("session_id","user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_totals" ADD CONSTRAINT "session_totals_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_totals" ADD CONSTRAINT "session_totals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_totals" ADD CONSTRAINT "session_totals_crew_id_crews_id_fk" FOREIGN KEY ("crew_id") REFERENCES "public"."crews"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_workouts" ADD CONSTRAINT "imported_workouts_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_workouts" ADD CONSTRAINT "imported_workouts_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "paid_periods" ADD CONSTRAINT "paid_periods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pro_gifts" ADD CONSTRAINT "pro_gifts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "usage" ADD CONSTRAINT "usage_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recaps" ADD CONSTRAINT "recaps_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exercise_notes" ADD CONSTRAINT "exercise_notes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lifts" ADD CONSTRAINT "lifts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "one_rep_max_entries" ADD CONSTRAINT "one_rep_max_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "personal_records" ADD CONSTRAINT "personal_records_set_log_id_set_logs_id_fk" FOREIGN KEY ("set_log_id") REFERENCES "public"."set_logs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "personal_records" ADD CONSTRAINT "personal_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weigh_ins" ADD CONSTRAINT "weigh_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referral_codes" ADD CONSTRAINT "referral_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_referrer_id_users_id_fk" FOREIGN KEY ("referrer_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_friend_id_users_id_fk" FOREIGN KEY ("friend_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_members" ADD CONSTRAINT "session_members_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_members" ADD CONSTRAINT "session_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_workout_id_workouts_id_fk" FOREIGN KEY ("workout_id") REFERENCES "public"."workouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_crew_id_crews_id_fk" FOREIGN KEY ("crew_id") REFERENCES "public"."crews"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_host_id_users_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "set_logs" ADD CONSTRAINT "set_logs_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "set_logs" ADD CONSTRAINT "set_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workout_items" ADD CONSTRAINT "workout_items_workout_id_workouts_id_fk" FOREIGN KEY ("workout_id") REFERENCES "public"."workouts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workouts" ADD CONSTRAINT "workouts_crew_id_crews_id_fk" FOREIGN KEY ("crew_id") REFERENCES "public"."crews"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workouts" ADD CONSTRAINT "workouts_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "users_by_name" ON "users" USING btree (name_key collate "C") WHERE "users"."findable_by_name";--> statement-breakpoint
CREATE INDEX "users_by_last_name" ON "users" USING btree ((regexp_replace(name_key, '^.* ', '')) collate "C") WHERE "users"."findable_by_name";--> statement-breakpoint
CREATE INDEX "users_closed" ON "users" USING btree ("closed_at") WHERE "users"."closed_at" is not null;--> statement-breakpoint
CREATE INDEX "devices_user_id_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "devices_last_seen_at_index" ON "devices" USING btree ("last_seen_at");--> statement-breakpoint
CREATE INDEX "crew_members_user_id_index" ON "crew_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "crew_removals_user_id_index" ON "crew_removals" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "crews_owner_id_index" ON "crews" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "invites_crew_id_created_at_index" ON "invites" USING btree ("crew_id","created_at");--> statement-breakpoint
CREATE INDEX "invites_to_id_index" ON "invites" USING btree ("to_id");--> statement-breakpoint
CREATE INDEX "invites_from_id_index" ON "invites" USING btree ("from_id");--> statement-breakpoint
CREATE INDEX "invites_expires_at_index" ON "invites" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "own_exercises_owner_id_index" ON "own_exercises" USING btree ("owner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "own_exercises_one_name_per_owner" ON "own_exercises" USING btree ("owner_id",lower("name")) WHERE not "own_exercises"."archived";--> statement-breakpoint
CREATE INDEX "cities_by_spelling" ON "city_spellings" USING btree (spelling collate "C","prominence");--> statement-breakpoint
CREATE INDEX "gyms_by_position" ON "gyms" USING gist (point(lon, lat));--> statement-breakpoint
CREATE INDEX "gyms_added_by_index" ON "gyms" USING btree ("added_by") WHERE "gyms"."added_by" is not null;--> statement-breakpoint
CREATE INDEX "home_gyms_gym_id_index" ON "home_gyms" USING btree ("gym_id");--> statement-breakpoint
CREATE INDEX "exercise_totals_by_time" ON "exercise_totals" USING btree ("user_id","exercise_id","started_at","session_id");--> statement-breakpoint
CREATE INDEX "session_totals_by_time" ON "session_totals" USING btree ("user_id","started_at","session_id");--> statement-breakpoint
CREATE INDEX "session_totals_by_crew" ON "session_totals" USING btree ("crew_id","user_id","started_at","session_id");--> statement-breakpoint
CREATE INDEX "session_totals_by_split" ON "session_totals" USING btree ("user_id","split","started_at","session_id");--> statement-breakpoint
CREATE INDEX "imported_workouts_import_id_index" ON "imported_workouts" USING btree ("import_id");--> statement-breakpoint
CREATE INDEX "imports_user_id_created_at_index" ON "imports" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "imports_one_running_each" ON "imports" USING btree ("user_id") WHERE "imports"."status" = 'running';--> statement-breakpoint
CREATE INDEX "passkeys_user_id_index" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "paid_periods_user_id_ends_at_index" ON "paid_periods" USING btree ("user_id","ends_at");--> statement-breakpoint
CREATE INDEX "pro_gifts_user_id_index" ON "pro_gifts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "usage_user_id_free_month_index" ON "usage" USING btree ("user_id","free_month");--> statement-breakpoint
CREATE INDEX "lifts_of_own_exercises" ON "lifts" USING btree ("exercise_id") WHERE length(exercise_id) = 36;--> statement-breakpoint
CREATE INDEX "one_rep_max_entries_user_id_exercise_id_index" ON "one_rep_max_entries" USING btree ("user_id","exercise_id");--> statement-breakpoint
CREATE INDEX "personal_records_user_id_exercise_id_achieved_at_index" ON "personal_records" USING btree ("user_id","exercise_id","achieved_at");--> statement-breakpoint
CREATE INDEX "personal_records_session_id_user_id_index" ON "personal_records" USING btree ("session_id","user_id");--> statement-breakpoint
CREATE INDEX "referrals_referrer_id_index" ON "referrals" USING btree ("referrer_id");--> statement-breakpoint
CREATE UNIQUE INDEX "session_members_session_id_user_id_index" ON "session_members" USING btree ("session_id","user_id");--> statement-breakpoint
CREATE INDEX "session_members_user_id_index" ON "session_members" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "session_members_one_session_each" ON "session_members" USING btree ("user_id") WHERE "session_members"."engaged";--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_one_open_per_crew" ON "sessions" USING btree ("crew_id") WHERE "sessions"."status" in ('lobby', 'live');--> statement-breakpoint
CREATE INDEX "sessions_crew_id_started_at_index" ON "sessions" USING btree ("crew_id","started_at");--> statement-breakpoint
CREATE INDEX "sessions_workout_id_index" ON "sessions" USING btree ("workout_id");--> statement-breakpoint
CREATE INDEX "sessions_host_id_index" ON "sessions" USING btree ("host_id");--> statement-breakpoint
CREATE UNIQUE INDEX "set_logs_identity" ON "set_logs" USING btree ("session_id","user_id","item_id","warm_up","set_no");--> statement-breakpoint
CREATE INDEX "set_logs_user_id_exercise_id_done_at_index" ON "set_logs" USING btree ("user_id","exercise_id","done_at");--> statement-breakpoint
CREATE INDEX "set_logs_unsettled" ON "set_logs" USING btree ("user_id") WHERE not "set_logs"."settled";--> statement-breakpoint
CREATE INDEX "workout_items_workout_id_index" ON "workout_items" USING btree ("workout_id");--> statement-breakpoint
CREATE INDEX "workout_items_of_own_exercises" ON "workout_items" USING btree ("exercise_id") WHERE length(exercise_id) = 36;--> statement-breakpoint
CREATE INDEX "workouts_crew_id_kind_index" ON "workouts" USING btree ("crew_id","kind");--> statement-breakpoint
CREATE INDEX "workouts_created_by_index" ON "workouts" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "workouts_outside_sessions" ON "workouts" USING btree ("created_at") WHERE "workouts"."kind" <> 'session';