import { createApp } from "@penderie/app/src/createApp";
import { Fragment } from "react";
import { BrowserPage } from "./browser/BrowserPage";
import { DevPanel } from "./panel/DevPanel";
import { devPorts } from "./ports";
import { hasPanel, isBrowser } from "./settings";

const Penderie = createApp(devPorts);
const Page = isBrowser ? BrowserPage : Fragment;

export const DevApp = () => (
  <Page>
    <Penderie>{hasPanel && <DevPanel />}</Penderie>
  </Page>
);
