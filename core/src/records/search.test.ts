import { expect, test } from "vitest";
import { searcher } from "./search";

const search = searcher(["José Núñez", "أَحْمَد عليّ", "فاطمة مصطفى", "Олена Коваленко"], (name) => name);

test.each([
  ["NUNEZ jose", "José Núñez"],
  ["علي احمـــد", "أَحْمَد عليّ"],
  ["فاطمه مصطفي", "فاطمة مصطفى"],
  ["ковал", "Олена Коваленко"],
])("%s finds only %s", (query, name) => {
  expect(search(query)).toEqual([name]);
});
