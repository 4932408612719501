import english from "../../locales/en.json" with { type: "json" };

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export { english };

/** Spelled out because bundlers follow only literal paths. A file is read when its language is first used. */
export const CATALOGUES = {
  ar: () => import("../../locales/ar.json"),
  bg: () => import("../../locales/bg.json"),
  bn: () => import("../../locales/bn.json"),
  ca: () => import("../../locales/ca.json"),
  cs: () => import("../../locales/cs.json"),
  da: () => import("../../locales/da.json"),
  de: () => import("../../locales/de.json"),
  el: () => import("../../locales/el.json"),
  en: async () => ({ default: english }),
  es: () => import("../../locales/es.json"),
  et: () => import("../../locales/et.json"),
  fa: () => import("../../locales/fa.json"),
  fi: () => import("../../locales/fi.json"),
  fil: () => import("../../locales/fil.json"),
  fr: () => import("../../locales/fr.json"),
  he: () => import("../../locales/he.json"),
  hi: () => import("../../locales/hi.json"),
  hr: () => import("../../locales/hr.json"),
  hu: () => import("../../locales/hu.json"),
  id: () => import("../../locales/id.json"),
  it: () => import("../../locales/it.json"),
  ja: () => import("../../locales/ja.json"),
  ko: () => import("../../locales/ko.json"),
  lt: () => import("../../locales/lt.json"),
  lv: () => import("../../locales/lv.json"),
  ms: () => import("../../locales/ms.json"),
  nb: () => import("../../locales/nb.json"),
  nl: () => import("../../locales/nl.json"),
  pl: () => import("../../locales/pl.json"),
  pt: () => import("../../locales/pt.json"),
  ro: () => import("../../locales/ro.json"),
  ru: () => import("../../locales/ru.json"),
  sk: () => import("../../locales/sk.json"),
  sl: () => import("../../locales/sl.json"),
  sr: () => import("../../locales/sr.json"),
  sv: () => import("../../locales/sv.json"),
  sw: () => import("../../locales/sw.json"),
  ta: () => import("../../locales/ta.json"),
  th: () => import("../../locales/th.json"),
  tr: () => import("../../locales/tr.json"),
  uk: () => import("../../locales/uk.json"),
  ur: () => import("../../locales/ur.json"),
  vi: () => import("../../locales/vi.json"),
  "zh-Hans": () => import("../../locales/zh-Hans.json"),
  "zh-Hant": () => import("../../locales/zh-Hant.json"),
} satisfies Record<string, () => Promise<{ default: object }>>;
