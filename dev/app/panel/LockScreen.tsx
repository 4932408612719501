import { Section } from "@penderie/app/src/components/common/Section";
import { SheetRow } from "@penderie/app/src/components/common/SheetRow";
import type { SheetControl } from "@penderie/app/src/components/common/useSheet";
import type { Message } from "@penderie/app/src/ports";
import { useSyncExternalStore } from "react";
import { liveActivities, reminders } from "../browser/browserPorts";
import { notificationTaps } from "../ports";
import { usePolled, type DevRequest } from "./devServer";

const PUSHES_SHOWN = 2;

const readPushes: DevRequest<(Message & { data: unknown })[]> = (dev) => dev.readPushes();

/** The live activity, scheduled reminders and recorded pushes. A tap acts as it would on a phone. */
export const LockScreen = ({ closeThen }: Pick<SheetControl, "closeThen">) => {
  const activity = useSyncExternalStore(liveActivities.subscribe, liveActivities.latest);
  const scheduled = Object.entries(useSyncExternalStore(reminders.subscribe, reminders.latest) ?? {});
  const [pushes = []] = usePolled(readPushes);

  const tap = (data: unknown) => closeThen(() => notificationTaps.send(data));

  if (!activity && scheduled.length + pushes.length === 0) return null;
  return (
    <Section title="Lock screen">
      {activity && <SheetRow icon="progress-clock" title={activity.title} detail={activity.body} />}
      {pushes.slice(0, PUSHES_SHOWN).map(({ title, body, data }, index) => (
        <SheetRow key={index} icon="bell-outline" title={title} detail={body} onPress={() => tap(data)} />
      ))}
      {scheduled.map(([id, { title, at, data }]) => (
        <SheetRow key={id} icon="alarm" title={title} detail={`Due ${at.toLocaleString()}`} onPress={() => tap(data)} />
      ))}
    </Section>
  );
};
