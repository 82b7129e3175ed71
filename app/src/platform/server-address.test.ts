function addressIn(build, typed) {
  const development = jest.replaceProperty(globalThis, "__DEV__", build === "development");
  let server;
  jest.isolateModules(() => {
    server = require("./server-address").SERVER;
  });
  development.restore();
  Object.assign(require("./server-address").SERVER, server);
  return require("../accounts/use-sign-in").toServerUrl(typed);
}

test("only a development build takes a server without HTTPS", () => {
  expect(addressIn("development", "http://192.168.1.20:8080")).toBe("http://192.168.1.20:8080");
  expect(addressIn("release", "Rollbook.example.org")).toBe("https://rollbook.example.org");
  expect(() => addressIn("release", "HTTP://rollbook.example.org")).toThrow(
    expect.objectContaining({ errors: [expect.objectContaining({ field: "server", code: "not-https" })] }),
  );
});
