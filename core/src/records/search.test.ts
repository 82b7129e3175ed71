import { expect, test } from "vitest";
import { searcher } from "./search";

const search = searcher(["José Núñez", "أَحْمَد عليّ", "فاطمة مصطفى", "Олена Коваленко", "B-00123"], (name) => name);

test.each([
  ["NUNEZ jose", "José Núñez"],
  ["علي احمـــد", "أَحْمَد عليّ"],
  ["فاطمه مصطفي", "فاطمة مصطفى"],
  ["٠١٢٣", "B-00123"],
  ["ковал", "Олена Коваленко"],
])("%s finds only %s", (query, name) => {
  expect(search(query)).toEqual([name]);
});
