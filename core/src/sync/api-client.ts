import { type SignInReply, TOKEN_MODE_HEADER } from "../accounts/forms";
import { PROBLEMS } from "../problems/catalogue";
import { isProblem, Problem, type ProblemDocument } from "../problems/problem";
import { type Schema, type } from "../records/schema";
import { PROTOCOL, PROTOCOL_HEADER } from "./protocol";
import { SlowCalls } from "./slow-calls";

/** Generous, because a first sync on a weak signal is slow but worth finishing. */
const TIMEOUT_MS = 60_000;
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

export interface TokenVault {
  /** `cookie` leaves the refresh token to the browser, where no script can read it. */
  mode: "cookie" | "body";
  load(): Promise<SignInReply | undefined>;
  save(tokens: SignInReply | undefined): Promise<void>;
}

export interface Request {
  method?: "GET" | "POST" | "PUT" | "PATCH";
  path: string;
  query?: Record<string, string | null | undefined>;
  body?: unknown;
  /** A file to send in place of a body. */
  upload?: Uint8Array<ArrayBuffer>;
  /** Refuses to go under another name, as it otherwise could after a sign-in in another tab. */
  asUser?: string | null;
  /** A reply of this media type is read as bytes. */
  binary?: string;
  /** May take long without anyone being offered a retry. */
  unhurried?: boolean;
  /** What a genuine reply looks like. */
  frame: Schema<unknown>;
}

const problemFrame = type({ code: "string", status: "number" });
const signInFrame = type({ accessToken: "string", user: { id: "string", email: "string", name: "string" } });

/** Speaks to the server as one signed-in user. All that is not a Rollbook answer is `unreachable`. */
export class ApiClient {
  private refreshing: Promise<SignInReply> | undefined;
  /** Counts sign-ins and sign-outs, so that a refresh which answers late cannot undo one. */
  private turn = 0;

  constructor(
    readonly baseUrl: string,
    private readonly vault: TokenVault,
    private readonly send: typeof fetch = (...request) => fetch(...request),
    private readonly slowCalls = new SlowCalls(),
  ) {}

  async anonymous<Reply>(request: Request, accessToken?: string): Promise<Reply> {
    const { status, reply } = await this.exchange(request, accessToken);
    if (status < 300 && !(request.frame(reply) instanceof type.errors)) return reply as Reply;
    const problem = reply as ProblemDocument;
    if (problemFrame.allows(reply) && Object.hasOwn(PROBLEMS, problem.code))
      throw new Problem(problem.code, problem.errors);
    throw new Problem("unreachable");
  }

  async authorized<Reply>(request: Request): Promise<Reply> {
    const sendAs = ({ accessToken, user }: SignInReply): Promise<Reply> => {
      if (request.asUser && request.asUser !== user.id) throw new Problem("signed-out");
      return this.anonymous(request, accessToken);
    };
    const stored = await this.vault.load();
    try {
      if (stored) return await sendAs(stored);
    } catch (error) {
      if (!isProblem(error, "signed-out")) throw error;
    }
    return sendAs(await this.refresh());
  }

  async accessToken(): Promise<string | undefined> {
    return (await this.vault.load())?.accessToken;
  }

  async signIn(path: string, body: unknown): Promise<SignInReply> {
    const reply = await this.anonymous<SignInReply>({ method: "POST", path, body, frame: signInFrame });
    const replaced = (await this.vault.load())?.refreshToken;
    this.turn++;
    await this.vault.save(reply);
    // If this fails, the old sign-in stays in the list of devices until it lapses.
    if (replaced) await this.end(replaced).catch(() => {});
    return reply;
  }

  /** The tokens go even if the server cannot be told. */
  async signOut(): Promise<void> {
    const stored = await this.vault.load();
    this.turn++;
    await this.vault.save(undefined);
    await this.end(stored?.refreshToken);
  }

  private end(refreshToken: string | undefined): Promise<unknown> {
    return this.anonymous({ method: "POST", path: "/auth/logout", body: { refreshToken }, frame: type.object });
  }

  /** One refresh at a time: a second one with the same token would look like a theft. */
  private refresh(): Promise<SignInReply> {
    this.refreshing ??= this.tradeRefreshToken().finally(() => {
      this.refreshing = undefined;
    });
    return this.refreshing;
  }

  private async tradeRefreshToken(): Promise<SignInReply> {
    const { turn } = this;
    const body = { refreshToken: (await this.vault.load())?.refreshToken };
    const reply = await this.anonymous<SignInReply>({
      method: "POST",
      path: "/auth/refresh",
      body,
      frame: signInFrame,
    });
    if (turn !== this.turn) throw new Problem("unreachable");
    await this.vault.save(reply);
    return reply;
  }

  private async exchange(request: Request, accessToken?: string): Promise<{ status: number; reply: unknown }> {
    const { method = "GET", path, query = {}, body, upload } = request;
    const search = new URLSearchParams(Object.entries(query).filter((entry): entry is [string, string] => !!entry[1]));
    const headers: Record<string, string> = {
      [TOKEN_MODE_HEADER]: this.vault.mode,
      [PROTOCOL_HEADER]: String(PROTOCOL),
    };
    if (accessToken) headers.authorization = `Bearer ${accessToken}`;
    if (body !== undefined) headers["content-type"] = "application/json";
    if (upload) headers["content-type"] = "application/octet-stream";
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), upload ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS);
    let repeat = false;
    const restart = (): void => {
      // A POST may have arrived, so its caller decides whether to send it again.
      repeat = method !== "POST";
      abort.abort();
    };
    const stopWatching = request.binary || request.unhurried ? undefined : this.slowCalls.watch(restart);
    try {
      const url = `${this.baseUrl}${path}?${search}`.replace(/\?$/, "");
      const response = await this.send(url, {
        method,
        headers,
        body: upload ?? JSON.stringify(body),
        signal: abort.signal,
      });
      // A download that has begun may take as long as it needs.
      if (request.binary) clearTimeout(timer);
      const isBinary = response.headers.get("content-type") === request.binary;
      return {
        status: response.status,
        reply: isBinary ? new Uint8Array(await response.arrayBuffer()) : await response.json(),
      };
    } catch {
      if (repeat) return this.exchange(request, accessToken);
      throw new Problem("unreachable");
    } finally {
      stopWatching?.();
      clearTimeout(timer);
    }
  }
}
