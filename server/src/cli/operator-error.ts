import type { DatabaseLocation } from "../database/open";

/** Something that the operator can fix. It is printed as one line, without a stack trace. */
export class OperatorError extends Error {}

type SystemError = Error & { code?: string };

const CAUSES: Record<string, string> = {
  EACCES: "permission denied",
  EPERM: "permission denied",
  EROFS: "the file system is read-only",
  ENOSPC: "the disk is full",
  ENOENT: "there is no such file or folder",
  EEXIST: "it is a file",
  EISDIR: "it is a folder",
  ENOTDIR: "a part of the path is a file",
  SQLITE_BUSY: "another program holds its database",
  SQLITE_CANTOPEN: "its database file cannot be opened for writing",
  SQLITE_CORRUPT: "its database file is damaged",
  SQLITE_FULL: "the disk is full",
  SQLITE_IOERR_SHMSIZE: "the disk is full",
  SQLITE_NOTADB: "its database file is not a database",
};

export function causeOf({ code = "", message }: SystemError): string {
  return CAUSES[code] ?? (message || code);
}

/** Never quotes `DATABASE_URL`, which holds a password. */
export function nameOf(location: DatabaseLocation): string {
  return "url" in location ? "the database in DATABASE_URL" : `the data folder ${location.folder}`;
}

/** For a promise's `catch`: says what could not be done, and why. */
export function cannot(what: string): (error: SystemError) => never {
  return (error) => {
    throw error instanceof OperatorError ? error : new OperatorError(`Cannot ${what}: ${causeOf(error)}.`);
  };
}

export function explainListenError(host: string, port: number, { code, message }: SystemError): OperatorError {
  if (code === "EADDRINUSE") return new OperatorError(`Port ${port} is already in use. Choose another with --port.`);
  if (code === "EACCES")
    return new OperatorError(`This user may not listen on port ${port}. Choose another with --port.`);
  return new OperatorError(`Cannot listen on ${host}: ${message}. Check --host.`);
}
