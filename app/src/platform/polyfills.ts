// Hermes lacks `Intl.PluralRules`, by which i18next picks a plural, and `crypto`, which the uuid package reads.
import "intl-pluralrules";
import { getRandomValues } from "expo-crypto";

if (!("crypto" in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues } });
