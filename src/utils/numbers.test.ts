afterEach(() => jest.restoreAllMocks());

test("formatNumber rounds half up where Intl rounds half to even", () => {
  const { NumberFormat } = Intl;
  jest
    .spyOn(Intl, "NumberFormat")
    .mockImplementation(
      (_locale, options) => new NumberFormat("en", { ...options, roundingMode: "halfEven" }),
    );
  const { formatNumber } = jest.requireActual<typeof import("./numbers")>("./numbers");

  expect(formatNumber(194.5)).toBe("195");
});
