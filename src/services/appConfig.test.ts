function loadAppConfig(apiUrl: string) {
  jest.resetModules();
  jest.replaceProperty(process, "env", { ...process.env, API_URL: apiUrl });
  return jest.requireActual("../../app.config");
}

test("claims the booking links of an HTTPS server", () => {
  const { ios, android } = loadAppConfig("https://prumo.example.com/");

  expect(ios.associatedDomains).toEqual(["applinks:prumo.example.com"]);
  expect(android.intentFilters).toMatchObject([
    {
      autoVerify: true,
      data: [{ scheme: "https", host: "prumo.example.com", pathPrefix: "/book/" }],
    },
  ]);
});

test.each(["http://192.168.0.10:3001", "https://prumo.example.com:8443"])(
  "claims no links for %s",
  (apiUrl) => {
    const { ios, android } = loadAppConfig(apiUrl);

    expect([ios.associatedDomains, android.intentFilters]).toEqual([undefined, undefined]);
  },
);
