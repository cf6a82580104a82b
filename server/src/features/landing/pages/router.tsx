import { Router } from "express";
import { sendPage } from "../../../website/sendPage.tsx";
import { LandingPage } from "./LandingPage.tsx";
import { PrivacyPage } from "./PrivacyPage.tsx";

export function createLandingRouter(): Router {
  return Router()
    .get("/", (_request, response) => sendPage(response, <LandingPage />))
    .get("/privacy", (_request, response) => sendPage(response, <PrivacyPage />));
}
