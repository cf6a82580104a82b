import express, { type RequestHandler } from "express";
import multer from "multer";
import { translateMultipartErrors } from "../http/multipart.ts";

/** Enough for a certificate and its key. */
const FILE_LIMITS = { fileSize: 64 * 1024, files: 2, fields: 30, fieldSize: 4096 };

const copyFilesToBody: RequestHandler = (request, _response, next) => {
  for (const file of Array.isArray(request.files) ? request.files : []) {
    request.body[file.fieldname] = file.buffer.toString("base64");
  }
  next();
};

/** Parses a form into `request.body`. A file becomes a base64 field. */
export function createFormParser(): RequestHandler[] {
  return [
    express.urlencoded(),
    translateMultipartErrors(multer({ limits: FILE_LIMITS }).any()),
    copyFilesToBody,
  ];
}
