import validateAppConfig from "@/app.config";

afterEach(() => jest.restoreAllMocks());

function validateWithEnvironment(environment) {
  jest.replaceProperty(process, "env", environment);
  return validateAppConfig({ config: { name: "Oriole" } });
}

test.each([undefined, "", "http://example.com", "example.com"])(
  "fails a release build whose API address is %p",
  (apiUrl) => {
    expect(() =>
      validateWithEnvironment({ NODE_ENV: "production", EXPO_PUBLIC_API_URL: apiUrl }),
    ).toThrow("EXPO_PUBLIC_API_URL must be an HTTPS address");
  },
);

test("needs no API address for the development client", () => {
  expect(validateWithEnvironment({ NODE_ENV: "development" })).toEqual({ name: "Oriole" });
});
