CREATE TABLE "deletion_proofs" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"proof" text NOT NULL,
	"sequence" integer GENERATED ALWAYS AS IDENTITY (sequence name "deletion_proofs_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	CONSTRAINT "deletion_proofs_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "deletion_proofs" ADD CONSTRAINT "deletion_proofs_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;