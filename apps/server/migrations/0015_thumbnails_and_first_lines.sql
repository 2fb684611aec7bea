CREATE TABLE "item_thumbnails" (
	"item_id" uuid PRIMARY KEY NOT NULL,
	"enc_thumbnail" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "item_versions" ADD COLUMN "enc_first_line" text;--> statement-breakpoint
ALTER TABLE "item_thumbnails" ADD CONSTRAINT "item_thumbnails_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;