import { expect, test } from "vitest";
import { normalizePhone } from "./phone";

test.each([
  ["+962 (79) 123-4567", "+962791234567"],
  ["079 123.4567", "0791234567"],
  ["٠٧٩١٢٣٤٥٦٧", "0791234567"],
  ["۰۹۱۲ ۳۴۵ ۶۷۸۹", "09123456789"],
  ["\u202a+962 79 1234567\u202c", "+962791234567"],
  ["030/1234567", "0301234567"],
  ["00962791234567", "00962791234567"],
])("%s is stored as %s", (typed, stored) => {
  expect(normalizePhone(typed)).toBe(stored);
});

test.each(["079 CALL ME", "0791234567 / 0781234567", "712345, 781234", "0791234567 0781234567", "+962+79123", "-"])(
  "%s is refused",
  (typed) => {
    expect(normalizePhone(typed)).toBeNull();
  },
);
