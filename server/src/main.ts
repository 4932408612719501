import { createSmtpMail } from "./accounts/smtpMail";
import { buildServer } from "./buildServer";
import { runCommand } from "./commands/runCommand";
import { closeOnSignal } from "./http/closeOnSignal";
import { createExpoPush } from "./push/expoPush";
import { productionSettings, readSettings } from "./settings";
import { ForecastTable } from "./weather/forecastTable";

await runCommand(async () => {
  const settings = readSettings(productionSettings, process.env);
  const ports = {
    mail: createSmtpMail(settings.SMTP_URL, settings.MAIL_FROM),
    push: createExpoPush({ accessToken: settings.EXPO_ACCESS_TOKEN }),
    weather: new ForecastTable(settings.DATA_DIR),
  };
  const { http } = await buildServer(ports, settings);
  await http.listen({ host: settings.HOST, port: settings.PORT });
  await closeOnSignal(http);
});
