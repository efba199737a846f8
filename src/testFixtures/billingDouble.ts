export const SUCCESS = { status: "success" };

export const buildBillingError = (reason) => ({ status: "error", reason });

export function createBillingDouble() {
  return {
    getProduct: jest.fn(async () => ({ ...SUCCESS, product: { displayPrice: "¥30.00" } })),
    buy: jest.fn(async () => SUCCESS),
    restore: jest.fn(async () => SUCCESS),
  };
}

/** Makes the next call of `billingMethod` wait. The returned function gives it its result. */
export function deferNextResult(billingMethod) {
  let resolveResult;
  billingMethod.mockReturnValueOnce(new Promise((resolve) => (resolveResult = resolve)));
  return resolveResult;
}
