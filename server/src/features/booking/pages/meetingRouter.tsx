import { Router, type Request } from "express";
import type { ReactNode } from "react";
import type { Context } from "../../../context.ts";
import { sendPage } from "../../../website/sendPage.tsx";
import { submitForm, type FormState } from "../../../website/submitForm.ts";
import { CALENDAR_FILE_NAME, createCalendarFile } from "../../meetings/calendarFile.ts";
import { getMeetingPath, requireMeetingByToken } from "../../meetings/links.ts";
import { canAttendeeChange, cancelMeeting } from "../../meetings/service.ts";
import { getPractice } from "../../practice/service.ts";
import { moveMeetingToSlot } from "../service.ts";
import { CancelPage, MeetingPage, ReschedulePage, type MeetingPageProps } from "./MeetingPages.tsx";
import { listPublicBookingDays, requireVisibleStart, slotFormSchema } from "./slotForm.ts";

/** The attendee's pages. No GET changes anything, because mail scanners open the links of an e-mail. */
export function createMeetingRouter(context: Context): Router {
  const { db, config, clock } = context;
  const router = Router();

  async function loadPageProps(token: string): Promise<MeetingPageProps> {
    const meeting = await requireMeetingByToken(context, token);
    return {
      meeting,
      practice: await getPractice(db, meeting.educatorId),
      path: getMeetingPath(config, meeting.id),
      isChangeable: canAttendeeChange(meeting, clock.getCurrentTime()),
    };
  }

  async function renderReschedulePage(
    request: Request,
    props: MeetingPageProps,
    state?: FormState,
  ): Promise<ReactNode> {
    return (
      <ReschedulePage
        {...props}
        state={state}
        days={await listPublicBookingDays(context, request, props.practice)}
      />
    );
  }

  router.get("/meetings/:token", async ({ params }, response) => {
    sendPage(response, <MeetingPage {...await loadPageProps(params.token)} />);
  });

  router.get("/meetings/:token/calendar-file", async ({ params }, response) => {
    const { meeting, practice } = await loadPageProps(params.token);
    response
      .attachment(CALENDAR_FILE_NAME)
      .send(createCalendarFile(meeting, practice.educatorName, clock.getCurrentTime()));
  });

  router.get("/meetings/:token/cancel", async ({ params }, response) => {
    const props = await loadPageProps(params.token);
    if (!props.isChangeable) return response.redirect(303, props.path);
    sendPage(response, <CancelPage {...props} />);
  });

  router.post("/meetings/:token/cancel", async ({ params }, response) => {
    const { meeting, path, isChangeable } = await loadPageProps(params.token);
    if (isChangeable) await cancelMeeting(context, meeting, "attendee");
    response.redirect(303, path);
  });

  router.get("/meetings/:token/reschedule", async (request, response) => {
    const props = await loadPageProps(request.params.token);
    if (!props.isChangeable) return response.redirect(303, props.path);
    sendPage(response, await renderReschedulePage(request, props));
  });

  router.post("/meetings/:token/reschedule", async (request, response) => {
    const props = await loadPageProps(request.params.token);
    const { practice, meeting, path, isChangeable } = props;
    if (!isChangeable) return response.redirect(303, path);
    await submitForm(request, response, {
      schema: slotFormSchema,
      renderPage: (state) => renderReschedulePage(request, props, state),
      async onValid(values) {
        await moveMeetingToSlot(context, practice, meeting, requireVisibleStart(values, practice));
        response.redirect(303, path);
      },
    });
  });

  return router;
}
