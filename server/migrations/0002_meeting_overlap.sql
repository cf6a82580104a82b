-- GiST has no built-in equality for uuid, but has one for every range type. A range over uuid
-- therefore replaces the btree_gist extension, which a host may not offer.
CREATE TYPE "uuid_range" AS RANGE (subtype = uuid);
--> statement-breakpoint
ALTER TABLE "meetings" ADD CONSTRAINT "meetings_no_overlap" EXCLUDE USING gist (
  uuid_range("educator_id", "educator_id", '[]') WITH =,
  tstzrange("start", "end") WITH &&
) WHERE ("status" = 'booked') DEFERRABLE INITIALLY IMMEDIATE;
