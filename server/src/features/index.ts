import type { Route } from "../http/route.ts";
import type { Job } from "../jobs/job.ts";
import type { PageRouterFactory } from "../website/websiteRouter.tsx";
import { accountRoutes } from "./accounts/routes.ts";
import { assetRoutes } from "./assets/routes.ts";
import { enqueueDailySyncsJob, syncConnectionJob } from "./banks/jobs.ts";
import { createBankRouter } from "./banks/pages/router.tsx";
import { revokeConsentJob } from "./banks/revocation.ts";
import { bankRoutes } from "./banks/routes.ts";
import { createBookingRouter } from "./booking/pages/bookingRouter.tsx";
import { createMeetingRouter } from "./booking/pages/meetingRouter.tsx";
import { bookingRoutes } from "./booking/routes.ts";
import { exportEventJob } from "./calendarSync/eventExport.ts";
import { enqueueEventImportsJob, importEventsJob } from "./calendarSync/eventImport.ts";
import { createCalendarSyncRouter } from "./calendarSync/pages/router.tsx";
import { calendarSyncRoutes } from "./calendarSync/routes.ts";
import { closeCalendarConnectionJob } from "./calendarSync/unlinking.ts";
import { categoryRoutes } from "./categories/routes.ts";
import { clientRoutes } from "./clients/routes.ts";
import { debtRoutes } from "./debts/routes.ts";
import { deletionRoutes } from "./deletion/routes.ts";
import { goalRoutes } from "./goals/routes.ts";
import { homeRoutes } from "./home/routes.ts";
import { deleteStaleImportsJob, parseImportJob } from "./imports/jobs.ts";
import { importRoutes } from "./imports/routes.ts";
import { sendInviteJob } from "./invites/jobs.ts";
import { createInviteRouter } from "./invites/pages/router.tsx";
import { createLandingRouter } from "./landing/pages/router.tsx";
import { createCaptureRouter } from "./leads/pages/router.tsx";
import { leadRoutes } from "./leads/routes.ts";
import { retryCategorizationJob } from "./ledger/jobs.ts";
import { categorizeWithModelJob } from "./ledger/modelCategorization.ts";
import { limitRoutes } from "./limits/routes.ts";
import { deleteExpiredRecordsJob, unlockAbandonedJobsJob } from "./maintenance/jobs.ts";
import {
  enqueueMeetingRemindersJob,
  sendMeetingReminderJob,
  sendMeetingUpdateJob,
} from "./meetings/jobs.ts";
import { meetingRoutes } from "./meetings/routes.ts";
import { noteRoutes } from "./notes/routes.ts";
import { sendPushJob } from "./notifications/jobs.ts";
import { notificationRoutes } from "./notifications/routes.ts";
import { overviewRoutes } from "./overview/routes.ts";
import { generatePlanJob } from "./plans/jobs.ts";
import { planRoutes } from "./plans/routes.ts";
import { createPasswordLinkRouter } from "./passwordLinks/pages/router.tsx";
import { sendPasswordLinkJob } from "./passwordLinks/jobs.ts";
import { practiceRoutes } from "./practice/routes.ts";
import { createProfileRouter } from "./profile/pages/router.tsx";
import { reviewRoutes } from "./review/routes.ts";
import { deviceRoutes } from "./sessions/deviceRoutes.ts";
import { createSessionRouter } from "./sessions/pages/router.tsx";
import { sessionRoutes } from "./sessions/routes.ts";
import { taskRoutes } from "./tasks/routes.ts";
import { transactionRoutes } from "./transactions/routes.ts";
import { pollChargesJob, refreshChargeJob } from "./billing/jobs.ts";
import { createPaymentAccountRouter } from "./billing/pages/accountRouter.tsx";
import { createPaymentRouter } from "./billing/pages/paymentRouter.tsx";
import { billingRoutes } from "./billing/routes.ts";

export const apiRoutes: Route[] = [
  ...accountRoutes,
  ...assetRoutes,
  ...bankRoutes,
  ...bookingRoutes,
  ...calendarSyncRoutes,
  ...billingRoutes,
  ...categoryRoutes,
  ...clientRoutes,
  ...debtRoutes,
  ...deletionRoutes,
  ...deviceRoutes,
  ...goalRoutes,
  ...homeRoutes,
  ...importRoutes,
  ...leadRoutes,
  ...limitRoutes,
  ...meetingRoutes,
  ...noteRoutes,
  ...notificationRoutes,
  ...overviewRoutes,
  ...planRoutes,
  ...practiceRoutes,
  ...reviewRoutes,
  ...sessionRoutes,
  ...taskRoutes,
  ...transactionRoutes,
];

export const pageRouterFactories: PageRouterFactory[] = [
  createBankRouter,
  createBookingRouter,
  createCalendarSyncRouter,
  createCaptureRouter,
  createInviteRouter,
  createLandingRouter,
  createMeetingRouter,
  createPasswordLinkRouter,
  createPaymentAccountRouter,
  createPaymentRouter,
  createProfileRouter,
  createSessionRouter,
];

export const jobs: Job[] = [
  categorizeWithModelJob,
  closeCalendarConnectionJob,
  deleteExpiredRecordsJob,
  deleteStaleImportsJob,
  enqueueDailySyncsJob,
  enqueueEventImportsJob,
  enqueueMeetingRemindersJob,
  exportEventJob,
  generatePlanJob,
  importEventsJob,
  parseImportJob,
  pollChargesJob,
  refreshChargeJob,
  retryCategorizationJob,
  revokeConsentJob,
  sendInviteJob,
  sendMeetingReminderJob,
  sendMeetingUpdateJob,
  sendPasswordLinkJob,
  sendPushJob,
  syncConnectionJob,
  unlockAbandonedJobsJob,
];
