-- A verifier keeps their id and their links, so every link, code and queued mail from before still works.
INSERT INTO "trusted_people" ("id", "owner_id", "address", "roles", "answer", "is_asked", "mail", "ask_at")
SELECT "verifiers"."id", "owner_id", "address", '{verifier}', 'none', false, "invitation", "last_active_at" + interval '365 days'
FROM "verifiers" JOIN "users" ON "users"."id" = "owner_id";--> statement-breakpoint
INSERT INTO "trusted_links" ("token_hash", "trusted_id") SELECT "token_hash", "verifier_id" FROM "verifier_links";--> statement-breakpoint
DROP TABLE "verifier_links" CASCADE;
