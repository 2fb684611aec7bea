ALTER TABLE "users" ADD COLUMN "vault_copy" jsonb;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "move" jsonb;--> statement-breakpoint
ALTER TABLE "packages" ADD COLUMN "moved_in" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "people" ADD COLUMN "sealed_copy" jsonb;