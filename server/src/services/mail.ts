import { unescape } from "node:querystring";
import { createTransport } from "nodemailer";
import { isLoopback, type Settings } from "../settings";
import { CODE_MINUTES } from "./sign-in";

type MailLanguage = "en" | "fr";
export type SendCode = (email: string, code: string, language: MailLanguage) => unknown;

/** Under the app's own ten seconds, so that it can say what went wrong. */
const MAIL_TIMEOUT = 8_000;

const CODE_MAIL = {
  en: (code: string) => ({
    subject: "Your sign-in code",
    text: `Your sign-in code is ${code}.\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message.\n`,
  }),
  fr: (code: string) => ({
    subject: "Votre code de connexion",
    text: `Votre code de connexion est ${code}.\n\nIl ne sert qu’une fois et expire dans ${CODE_MINUTES} minutes. Si vous ne l’avez pas demandé, ignorez ce message.\n`,
  }),
};

export function codeSender({ SMTP_URL, MAIL_FROM }: Settings): SendCode {
  if (!SMTP_URL) return (email, code) => console.log(`Sign-in code for ${email}: ${code}`);
  const server = new URL(SMTP_URL);
  const transport = createTransport({
    url: SMTP_URL,
    // A code never crosses a network in the clear. A relay on this machine rarely has a certificate to check.
    ...(isLoopback(server) ? { ignoreTLS: true } : { requireTLS: true }),
    connectionTimeout: MAIL_TIMEOUT,
    greetingTimeout: MAIL_TIMEOUT,
    socketTimeout: MAIL_TIMEOUT,
  });
  const login = unescape(server.username);
  const from = MAIL_FROM ?? (login.includes("@") ? login : `no-reply@${server.hostname}`);
  return (to, code, language) => transport.sendMail({ from, to, ...CODE_MAIL[language](code) });
}
