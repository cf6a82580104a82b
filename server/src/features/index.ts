import type { Route } from "../http/route.ts";
import type { Job } from "../jobs/job.ts";
import type { PageRouterFactory } from "../website/websiteRouter.tsx";
import { accountRoutes } from "./accounts/routes.ts";
import { assetRoutes } from "./assets/routes.ts";
import { enqueueDailySyncsJob, syncConnectionJob } from "./banks/jobs.ts";
import { createBankRouter } from "./banks/pages/router.tsx";
import { revokeConsentJob } from "./banks/revocation.ts";
import { bankRoutes } from "./banks/routes.ts";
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
import { retryCategorizationJob } from "./ledger/jobs.ts";
import { categorizeWithModelJob } from "./ledger/modelCategorization.ts";
import { limitRoutes } from "./limits/routes.ts";
import { deleteExpiredRecordsJob, unlockAbandonedJobsJob } from "./maintenance/jobs.ts";
import { noteRoutes } from "./notes/routes.ts";
import { sendPushJob } from "./notifications/jobs.ts";
import { notificationRoutes } from "./notifications/routes.ts";
import { overviewRoutes } from "./overview/routes.ts";
import { generatePlanJob } from "./plans/jobs.ts";
import { planRoutes } from "./plans/routes.ts";
import { createPasswordLinkRouter } from "./passwordLinks/pages/router.tsx";
import { sendPasswordLinkJob } from "./passwordLinks/jobs.ts";
import { createProfileRouter } from "./profile/pages/router.tsx";
import { reviewRoutes } from "./review/routes.ts";
import { deviceRoutes } from "./sessions/deviceRoutes.ts";
import { createSessionRouter } from "./sessions/pages/router.tsx";
import { sessionRoutes } from "./sessions/routes.ts";
import { taskRoutes } from "./tasks/routes.ts";
import { transactionRoutes } from "./transactions/routes.ts";

export const apiRoutes: Route[] = [
  ...accountRoutes,
  ...assetRoutes,
  ...bankRoutes,
  ...categoryRoutes,
  ...clientRoutes,
  ...debtRoutes,
  ...deletionRoutes,
  ...deviceRoutes,
  ...goalRoutes,
  ...homeRoutes,
  ...importRoutes,
  ...limitRoutes,
  ...noteRoutes,
  ...notificationRoutes,
  ...overviewRoutes,
  ...planRoutes,
  ...reviewRoutes,
  ...sessionRoutes,
  ...taskRoutes,
  ...transactionRoutes,
];

export const pageRouterFactories: PageRouterFactory[] = [
  createBankRouter,
  createInviteRouter,
  createLandingRouter,
  createPasswordLinkRouter,
  createProfileRouter,
  createSessionRouter,
];

export const jobs: Job[] = [
  categorizeWithModelJob,
  deleteExpiredRecordsJob,
  deleteStaleImportsJob,
  enqueueDailySyncsJob,
  generatePlanJob,
  parseImportJob,
  retryCategorizationJob,
  revokeConsentJob,
  sendInviteJob,
  sendPasswordLinkJob,
  sendPushJob,
  syncConnectionJob,
  unlockAbandonedJobsJob,
];
