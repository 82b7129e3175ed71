import { dictionary } from "@zxcvbn-ts/language-common";

/** The 49,000 most frequent of Mark Burnett's ten million leaked passwords, in lower case. */
export const COMMON_PASSWORDS: string[] = dictionary["passwords-common"];
