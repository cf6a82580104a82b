import type { RequestHandler } from "express";
import multer from "multer";
import { HttpError } from "./errors.ts";

/** Makes every failure of a multer middleware an `HttpError`, a truncated body included. */
export function translateMultipartErrors(parseBody: RequestHandler): RequestHandler {
  return (request, response, next) =>
    parseBody(request, response, (error?: unknown) => {
      if (!error) return next();
      const isFileTooLarge =
        error instanceof multer.MulterError && error.code === "LIMIT_FILE_SIZE";
      next(
        isFileTooLarge
          ? new HttpError("file_too_large", "file exceeds the size limit")
          : new HttpError("malformed_request", "multipart body cannot be parsed"),
      );
    });
}
