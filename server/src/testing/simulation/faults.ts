/** A network that drops, repeats and delays requests, loses replies, and answers in the server's place. */
export function faultyNetwork(random, count) {
  const delayed = [];
  const deliver = async (request) => void (await (await fetch(...request)).arrayBuffer());
  const fail = () => Promise.reject(new TypeError("Network request failed"));
  const faults = {
    dropped: fail,
    replyLost: (request) => deliver(request).then(fail),
    repeated: async (request) => (await Promise.all([fetch(...request), deliver(request)]))[0],
    delayed: ([url, { signal: _, ...rest }]) => delayed.push([url, rest]) && fail(),
    portal: async () => new Response("<html>Sign in to Wi-Fi</html>"),
    overloaded: async () => Response.json({ code: "throttled", status: 429 }, { status: 429 }),
  };
  return {
    send(...request) {
      if (random.fraction() < 0.65) return fetch(...request);
      const name = random.pick(Object.keys(faults));
      count(name);
      return faults[name](request);
    },
    /** Lets requests that their senders gave up on arrive after all, in any order. */
    async deliverDelayed(most = delayed.length) {
      for (let left = Math.min(most, delayed.length); left > 0; left--)
        await deliver(delayed.splice(random.between(0, delayed.length - 1), 1)[0]);
    },
  };
}

/** Runs `work` on a device that is killed at one of its next writes to disk, and starts it again. */
export async function killedDuring(device, random, work) {
  const { storage } = device;
  const { write } = storage;
  let writesLeft = random.between(0, 2);
  storage.write = (changes) => {
    if (writesLeft-- > 0) return write(changes);
    device.goOffline();
    return Promise.reject(new Error("killed"));
  };
  await work();
  storage.write = write;
  await device.restart();
}
