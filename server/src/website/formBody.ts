import express, { type RequestHandler } from "express";
import multer, { type StorageEngine } from "multer";
import { z } from "zod";
import { translateMultipartErrors } from "../http/multipart.ts";

/**
 * The `maxLength` of every text input. It exceeds each field's own limit, so that the form reports
 * the excess beside the field, and it keeps a form's body within the parsers' limits.
 */
export const MAX_INPUT_LENGTH = 2000;

/** Enough for a certificate or its key. */
const MAX_FILE_BYTE_COUNT = 63 * 1024;

const MULTIPART_LIMITS = {
  fileSize: 10 * 1024 * 1024,
  files: 2,
  fields: 30,
  fieldSize: 4 * MAX_INPUT_LENGTH,
};

/** A file field, which arrives as base64. */
export const fileSchema = z.base64().max((MAX_FILE_BYTE_COUNT / 3) * 4);

/**
 * Keeps only enough of an oversized file for `fileSchema` to reject it. Multer's own limit would
 * abort the request and lose the other fields.
 */
const truncatingStorage: StorageEngine = {
  _handleFile(_request, { stream }, callback) {
    let buffer = Buffer.alloc(0);
    stream.on("data", (chunk: Buffer) => {
      if (buffer.length <= MAX_FILE_BYTE_COUNT) buffer = Buffer.concat([buffer, chunk]);
    });
    stream.on("end", () => callback(null, { buffer }));
  },
  _removeFile: (_request, _file, callback) => callback(null),
};

const copyFilesToBody: RequestHandler = (request, _response, next) => {
  for (const file of Array.isArray(request.files) ? request.files : []) {
    request.body[file.fieldname] = file.buffer.toString("base64");
  }
  next();
};

/** Parses a form into `request.body`. A file becomes a base64 field. */
export function createFormParser(): RequestHandler[] {
  const parseMultipart = multer({ storage: truncatingStorage, limits: MULTIPART_LIMITS }).any();
  return [express.urlencoded(), translateMultipartErrors(parseMultipart), copyFilesToBody];
}
