CREATE TABLE "ended_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"ended_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"email" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unwarned_mailboxes" (
	"warning_id" uuid NOT NULL,
	"mailbox" text NOT NULL,
	"owner_id" uuid NOT NULL,
	CONSTRAINT "unwarned_mailboxes_warning_id_mailbox_pk" PRIMARY KEY("warning_id","mailbox")
);
--> statement-breakpoint
ALTER TABLE "email_codes" ALTER COLUMN "address" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "may_reset_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "second_email" text;--> statement-breakpoint
ALTER TABLE "ended_sessions" ADD CONSTRAINT "ended_sessions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unwarned_mailboxes" ADD CONSTRAINT "unwarned_mailboxes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ended_sessions_owner_id_index" ON "ended_sessions" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "ended_sessions_ended_at_index" ON "ended_sessions" USING btree ("ended_at");--> statement-breakpoint
CREATE INDEX "unwarned_mailboxes_owner_id_index" ON "unwarned_mailboxes" USING btree ("owner_id");