afterEach(() => jest.clearAllTimers());
