import { getStudyMinutes, sumRecentDays } from "../studyTime";

const parseLocalTime = (localTime) => Date.parse(`${localTime}+08:00`);

test.each([
  [29, 0],
  [30, 1],
  [89, 1],
  [3600, 60],
])("shows %i seconds as %i minutes", (seconds, expectedMinutes) => {
  expect(getStudyMinutes(seconds)).toBe(expectedMinutes);
});

test("takes the last 7 days as today and the six calendar days before it", () => {
  const sessions = [
    { startedAt: parseLocalTime("2027-03-03T23:59"), seconds: 1 },
    { startedAt: parseLocalTime("2027-03-04T00:00"), seconds: 2 },
    { startedAt: parseLocalTime("2027-03-10T23:00"), seconds: 3 },
    { startedAt: parseLocalTime("2027-03-11T00:00"), seconds: 4 },
  ];

  const days = sumRecentDays(sessions, parseLocalTime("2027-03-10T12:00"));

  expect(days.map((day) => day.seconds)).toEqual([2, 0, 0, 0, 0, 0, 3]);
});
