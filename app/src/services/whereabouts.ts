import { getCalendars } from "expo-localization";
import { deviceLocale } from "../i18n/i18n";

/** The language of the sign-in message, and what a new account starts with. */
export const whereabouts = () => ({ locale: deviceLocale(), timeZone: getCalendars()[0].timeZone ?? undefined });
