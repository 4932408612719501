import nodemailer from "nodemailer";
import type { Mail } from "../ports";
import { SECOND } from "../time";

/** Someone is waiting on the sign-in screen; nodemailer would wait for minutes. */
const PATIENCE = 10 * SECOND;

export const createSmtpMail = (url: string, from: string): Mail => {
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: PATIENCE,
    greetingTimeout: PATIENCE,
    socketTimeout: PATIENCE,
  });
  return {
    send: async (mail) => {
      await transport.sendMail({ ...mail, from });
    },
  };
};
