import { TZDate } from "@date-fns/tz";
import { localDay, shiftDay, type User } from "@penderie/core";

type Riser = Pick<User, "timeZone" | "morningTime"> & { lastMorningDate: string | null };

/** The user's morning time on that day, in milliseconds since 1970. A time that the clocks skip comes an hour later. */
export const morningOf = ({ timeZone, morningTime }: Riser, day: string): number => {
  const [year, month, date] = day.split("-").map(Number);
  const [hours, minutes] = morningTime.split(":").map(Number);
  return new TZDate(year, month - 1, date, hours, minutes, timeZone).getTime();
};

/** The first morning still to come on a day that has not had one. */
export const nextMorningAt = (user: Riser): string => {
  let day = localDay(Date.now(), user.timeZone);
  while (day <= (user.lastMorningDate ?? "") || morningOf(user, day) <= Date.now()) day = shiftDay(day, 1);
  return new Date(morningOf(user, day)).toISOString();
};
