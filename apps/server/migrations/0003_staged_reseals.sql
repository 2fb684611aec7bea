CREATE TABLE "staged_reseals" (
	"owner_id" uuid NOT NULL,
	"target_id" uuid NOT NULL,
	"change_id" uuid NOT NULL,
	"entry" json NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "staged_reseals_owner_id_target_id_pk" PRIMARY KEY("owner_id","target_id")
);
--> statement-breakpoint
ALTER TABLE "staged_reseals" ADD CONSTRAINT "staged_reseals_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "staged_reseals_created_at_index" ON "staged_reseals" USING btree ("created_at");--> statement-breakpoint
-- Only a package that can go while its owner is away keeps its wraps and envelopes. Deliveries have their own.
CREATE FUNCTION needs_tap(node jsonb) RETURNS boolean LANGUAGE plpgsql AS $$
BEGIN
	RETURN coalesce(CASE node->>'kind'
		WHEN 'and' THEN (SELECT bool_or(needs_tap(child)) FROM jsonb_array_elements(node->'children') child)
		WHEN 'or' THEN (SELECT bool_and(needs_tap(child)) FROM jsonb_array_elements(node->'children') child)
		ELSE node->>'kind' = 'manual'
	END, false);
END $$;--> statement-breakpoint
WITH unsealed AS (
	UPDATE packages SET wrapped_keys = NULL, courier_key_id = NULL, enc_note = NULL
	WHERE wrapped_keys IS NOT NULL AND (state = 'delivered' OR (manual_at IS NULL AND needs_tap(condition_tree)))
	RETURNING id
), without_wraps AS (
	UPDATE package_items SET wrapped_item_key = NULL WHERE package_id IN (SELECT id FROM unsealed)
)
UPDATE package_recipients SET address = NULL, wrapped_package_key = NULL, enc_name = NULL, envelope = NULL
WHERE package_id IN (SELECT id FROM unsealed);--> statement-breakpoint
DROP FUNCTION needs_tap;
