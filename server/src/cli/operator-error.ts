import type { DatabaseLocation } from "../database/open";

/** Something that the operator can fix. It is printed as one line, without a stack trace. */
export class OperatorError extends Error {}

type SystemError = Error & { code?: string };

const FOLDER_CAUSES: Record<string, string> = {
  EACCES: "permission denied",
  EPERM: "permission denied",
  EROFS: "the file system is read-only",
  ENOSPC: "the disk is full",
  EEXIST: "it is a file",
  ENOTDIR: "a part of the path is a file",
  SQLITE_CANTOPEN: "its database file cannot be opened for writing",
  SQLITE_NOTADB: "its database file is not a database",
};

/** Never quotes `DATABASE_URL`, which holds a password. */
export function explainDatabaseError(location: DatabaseLocation, { code = "", message }: SystemError): OperatorError {
  if ("url" in location) return new OperatorError(`Cannot use the database in DATABASE_URL: ${message || code}.`);
  const cause = FOLDER_CAUSES[code] ?? message;
  return new OperatorError(`Cannot use the data folder ${location.folder}: ${cause}. Choose another with --data.`);
}

export function explainListenError(host: string, port: number, { code, message }: SystemError): OperatorError {
  if (code === "EADDRINUSE") return new OperatorError(`Port ${port} is already in use. Choose another with --port.`);
  if (code === "EACCES")
    return new OperatorError(`This user may not listen on port ${port}. Choose another with --port.`);
  return new OperatorError(`Cannot listen on ${host}: ${message}. Check --host.`);
}
