CREATE TABLE "copy_orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"session_hash" text NOT NULL,
	"ticket_hash" text NOT NULL,
	"files" jsonb NOT NULL,
	"sent" "int8multirange" DEFAULT '{}' NOT NULL,
	"checked" jsonb,
	"failure" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	"used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "copy_orders_ticket_hash_unique" UNIQUE("ticket_hash")
);
--> statement-breakpoint
CREATE TABLE "copy_manifest_pieces" (
	"order_id" uuid NOT NULL,
	"piece" integer NOT NULL,
	"base64" text NOT NULL,
	CONSTRAINT "copy_manifest_pieces_order_id_piece_pk" PRIMARY KEY("order_id","piece")
);
--> statement-breakpoint
ALTER TABLE "copy_orders" ADD CONSTRAINT "copy_orders_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "copy_orders" ADD CONSTRAINT "copy_orders_session_hash_sessions_token_hash_fk" FOREIGN KEY ("session_hash") REFERENCES "public"."sessions"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "copy_manifest_pieces" ADD CONSTRAINT "copy_manifest_pieces_order_id_copy_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."copy_orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "copy_orders_owner_id_index" ON "copy_orders" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "copy_orders_session_hash_index" ON "copy_orders" USING btree ("session_hash");