import { createHmac, hkdfSync, timingSafeEqual } from "node:crypto";
import type { Config } from "../../config.ts";
import type { Context } from "../../context.ts";
import { HttpError } from "../../http/errors.ts";
import { requireMeeting, type MeetingRecord } from "./queries.ts";

const TOKEN_PATTERN = /^([0-9a-f-]{36})-([0-9a-f]{32})$/;
const SIGNATURE_LENGTH = 32;
const SIGNING_KEY_BYTE_COUNT = 32;

function signMeetingId({ encryptionKey }: Config, meetingId: string): string {
  const signingKey = Buffer.from(
    hkdfSync("sha256", encryptionKey, "", "meeting links", SIGNING_KEY_BYTE_COUNT),
  );
  return createHmac("sha256", signingKey)
    .update(meetingId)
    .digest("hex")
    .slice(0, SIGNATURE_LENGTH);
}

/** Returns the path of the attendee's page. Its token is derived, so every e-mail has the same link and none is stored. */
export function getMeetingPath(config: Config, meetingId: string): string {
  return `/meetings/${meetingId}-${signMeetingId(config, meetingId)}`;
}

export async function requireMeetingByToken(
  { db, config }: Context,
  token: string,
): Promise<MeetingRecord> {
  const [, meetingId, signature] = token.match(TOKEN_PATTERN) ?? [];
  if (
    !meetingId ||
    !signature ||
    !timingSafeEqual(Buffer.from(signature), Buffer.from(signMeetingId(config, meetingId)))
  ) {
    throw new HttpError("not_found", "meeting token is invalid");
  }
  return requireMeeting(db, meetingId);
}
