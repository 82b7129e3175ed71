import { afterEach, beforeEach, vi } from "vitest";
import { openDevice } from "./device";
import { school } from "./school";

/** Schools with phones that have synced once and are offline. Their clocks start at the server's, and `pass` moves both. */
export function offlineClassrooms(server) {
  beforeEach(() => vi.useFakeTimers({ toFake: ["Date"], now: server.now }));
  afterEach(() => vi.useRealTimers());
  return {
    pass(ms) {
      server.now += ms;
      vi.setSystemTime(Date.now() + ms);
    },
    async classroom() {
      const site = await school(server.url);
      const phone = async (values = { role: "teacher", groupIds: [site.group.id] }) => {
        const device = await openDevice(await site.admin.invite(values));
        device.goOffline();
        return device;
      };
      const mark = ({ store }, records, sessionId = site.session.id) =>
        store.run("attendance.save", { sessionId, records });
      return { ...site, phone, mark };
    },
  };
}
