import { i18n } from "../../i18n/i18n";
import { describeMissing } from "./describeMissing";

test.each(["top", "bottom", "shoes", "top bottom", "top shoes", "bottom shoes", "top bottom shoes"])(
  "names exactly: %s",
  (missing) => {
    expect(describeMissing(i18n.t, missing.split(" ")).match(/top|bottom|shoes/g)).toEqual(missing.split(" "));
  },
);
