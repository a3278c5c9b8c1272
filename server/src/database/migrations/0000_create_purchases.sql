CREATE TYPE "public"."purchase_status" AS ENUM('pending', 'paid', 'refused', 'revoked');--> statement-breakpoint
CREATE TABLE "purchases" (
	"install_id" uuid PRIMARY KEY NOT NULL,
	"payment_ref" text NOT NULL,
	"checkout_token" text NOT NULL,
	"status" "purchase_status" DEFAULT 'pending' NOT NULL,
	"purchase_code" text,
	"refusal_reason" text,
	"price_minor_units" integer NOT NULL,
	"currency_code" text NOT NULL,
	"formatted_price" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "purchases_payment_ref_unique" UNIQUE("payment_ref"),
	CONSTRAINT "purchases_checkout_token_unique" UNIQUE("checkout_token"),
	CONSTRAINT "purchases_purchase_code_unique" UNIQUE("purchase_code"),
	CONSTRAINT "purchases_code_matches_status" CHECK (("purchases"."status" = 'paid') = ("purchases"."purchase_code" is not null)),
	CONSTRAINT "purchases_reason_matches_status" CHECK (("purchases"."status" = 'refused') = ("purchases"."refusal_reason" is not null))
);
--> statement-breakpoint
CREATE INDEX "purchases_status_created_at_index" ON "purchases" USING btree ("status","created_at");