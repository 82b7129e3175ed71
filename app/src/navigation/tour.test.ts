import { TOUR_STOPS } from "../testing/tour-stops";
import { SCREENS } from "./screens";
import { SIGNED_OUT } from "./screens-signed-out";

test("the tour of languages and accessibility stops at every screen", () => {
  const names = [SIGNED_OUT, ...Object.values(SCREENS)].flat().map(({ name }) => name);
  expect(new Set(Object.values(TOUR_STOPS).flatMap(Object.keys))).toEqual(new Set(names));
});
