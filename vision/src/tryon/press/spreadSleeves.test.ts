import { expect, it } from "vitest";
import { evenly } from "../../geometry/scalar";
import { luminanceOf, maskFrom, sampleMask } from "../../image/mask";
import { colourAt } from "../../image/raster";
import { findRegions } from "../../image/regions";
import { body, lightAt, pressed, rungsBetween } from "./top.fixture";

it("recovers the stripe under a folded sleeve, and keeps the sleeve for the arm", async () => {
  const { cloth, sleeve, anatomy } = await pressed(`${body("#00c")}<path d="M50 270h200v30H50z" fill="#fff"/>`, {
    sleeve: '<path d="M20 130h40L135 330H85z" fill="#c00"/>',
    rungs: rungsBetween([20, 130, 60, 130], [85, 330, 135, 330]),
  });
  expect(lightAt(cloth, 100, 285)).toBeGreaterThan(230);
  expect(colourAt(cloth, { x: 105, y: 320 })[0]).toBeLessThan(20);
  expect(sampleMask(anatomy.sleeveMask, 100, 285)).toBe(0);
  expect(colourAt(sleeve, { x: 30, y: 120 })[0]).toBeGreaterThan(180);
});

const limpSleeve = (fill) => ({
  sleeve: `<path d="M32 120h16v250h-16z" fill="${fill}"/>`,
  rungs: rungsBetween([32, 120, 48, 120], [32, 370, 48, 370]),
});

it("gives a sleeve that hung limp the body's stripes, and fewer of them at the wrist", async () => {
  const stripes = `<pattern id="stripes" width="8" height="8" patternUnits="userSpaceOnUse">
    <rect width="8" height="8" fill="#eee"/><rect width="4" height="8" fill="#226"/></pattern>`;
  const { sleeve } = await pressed(stripes + body("url(#stripes)"), limpSleeve("url(#stripes)"));
  const [atTop, atWrist] = [20, 300].map((y) => {
    const isLight = Array.from({ length: sleeve.width }, (_, x) => lightAt(sleeve, x, y) > 128);
    return isLight.filter((light, x) => x > 0 && light !== isLight[x - 1]).length;
  });
  expect(sleeve.width / atTop).toSatisfy((width) => width > 4 && width < 5.2);
  expect(atWrist).toBeLessThan(0.75 * atTop);
});

it("copies no lettering or buttons from the body to a sleeve", async () => {
  const buttons = [85, 215]
    .flatMap((x) => [230, 340].map((y) => `<circle cx="${x}" cy="${y}" r="3" fill="#fff"/>`))
    .join("");
  const lettering = '<path d="M50 280h200" stroke="#fff" stroke-width="14" stroke-dasharray="4"/>';
  const { sleeve } = await pressed(body("#226") + lettering + buttons, limpSleeve("#226"));
  expect(255 * Math.max(...luminanceOf(sleeve).data)).toBeLessThan(60);
});

const dotted = (
  spacing,
  radius,
) => `<pattern id="dots" width="${spacing}" height="${spacing}" patternUnits="userSpaceOnUse">
  <rect width="${spacing}" height="${spacing}" fill="#eee"/><circle cx="4" cy="4" r="${radius}" fill="#226"/></pattern>`;

it("keeps a scattered print on a sleeve that is cut anew", async () => {
  const { sleeve } = await pressed(dotted(36, 2) + body("url(#dots)"), limpSleeve("url(#dots)"));
  const { regions } = findRegions(maskFrom(sleeve, (index) => Number(sleeve.data[index * 4] < 150)));
  expect(regions.length).toBeGreaterThan(6);
  expect(regions[regions.length >> 1].box.width).toBeLessThan(9);
});

it("leaves plain sleeves plain on a printed body", async () => {
  const plain = limpSleeve("#bbb");
  const creased = { ...plain, sleeve: `${plain.sleeve}<path d="M32 290h16v16h-16z" fill="#666"/>` };
  const bands = '<path d="M150 200V400" stroke="#666" stroke-width="200" stroke-dasharray="4 5"/>';
  const { sleeve } = await pressed(body("#bbb") + bands, { ...creased, isPatterned: true });
  for (let y = 20; y < 150; y++) expect(lightAt(sleeve, 40, y)).toBeGreaterThan(150);
});

it("does not repeat the gloss of a jacket down a sleeve that is cut anew", async () => {
  const gloss = (x) => `<path d="M${x} 200V370" stroke="#cb9" stroke-width="8" stroke-dasharray="25 12"/>`;
  const own = limpSleeve("#742");
  const { sleeve } = await pressed(body("#742") + [70, 90, 110, 190, 210, 230].map(gloss).join(""), {
    ...own,
    sleeve: own.sleeve + gloss(40),
  });
  expect(255 * Math.max(...luminanceOf(sleeve).data.slice(0, 200 * sleeve.width))).toBeLessThan(140);
});

it("does not repeat the band of a sleeve that the photo cut short", async () => {
  const { sleeve } = await pressed(body("#a22"), {
    sleeve: '<path d="M0 120h48v90H0z" fill="#226"/><path d="M0 135h48v25H0z" fill="#eee"/>',
    rungs: rungsBetween([0, 120, 48, 120], [0, 210, 48, 210]),
  });
  expect(lightAt(sleeve, 40, 60)).toBeGreaterThan(200);
  for (let y = 110; y < sleeve.height; y++) expect(lightAt(sleeve, 40, y)).toBeLessThan(70);
});

const wellSeen = (marks) => ({
  sleeve: `<path d="M0 120h66v270H0z" fill="#ecd"/>${marks}`,
  rungs: rungsBetween([0, 120, 66, 120], [0, 390, 66, 390]),
});

it("keeps the embroidery of a sleeve that is well seen", async () => {
  const { sleeve } = await pressed(body("#ecd"), wellSeen('<circle cx="26" cy="255" r="9" fill="#655"/>'));
  expect(255 * Math.min(...luminanceOf(sleeve).data)).toBeLessThan(120);
});

it("cuts a scrap of a cap anew, with none of the floor that clung to it", async () => {
  const { sleeve } = await pressed(body("#162"), {
    sleeve: '<path d="M30 120h20v30H30z" fill="#162"/><path d="M30 138h20v12H30z" fill="#666"/>',
    rungs: rungsBetween([30, 120, 50, 120], [30, 150, 50, 150]),
    sleeveLength: "short",
  });
  for (const y of [20, 90, 128]) expect(colourAt(sleeve, { x: 40, y })[0]).toBeLessThan(40);
});

it("irons out the deep crease at an armpit", async () => {
  const { sleeve } = await pressed(body("#ecd"), wellSeen('<path d="M66 180v16L38 170z" fill="#433"/>'));
  expect(255 * Math.min(...luminanceOf(sleeve).data)).toBeGreaterThan(160);
});

it("runs a cuff's trim straight, though it lay askew", async () => {
  const { sleeve } = await pressed(body("#ecd"), wellSeen('<path d="M0 365L66 385v5H0z" fill="#226"/>'));
  const [outside, inside] = [8, 75].map((x) =>
    evenly(sleeve.height, (_, y) => lightAt(sleeve, x, y)).findIndex((light) => light < 120),
  );
  expect(outside).toBeGreaterThan(0.9 * sleeve.height);
  expect(Math.abs(outside - inside)).toBeLessThan(2);
});

it("keeps the edge of a long turn-up sharp", async () => {
  const { sleeve } = await pressed(body("#ecd"), wellSeen('<path d="M0 342h66v48H0z" fill="#226"/>'));
  const between = evenly(sleeve.height, (_, y) => lightAt(sleeve, 40, y)).filter((light) => light > 70 && light < 180);
  expect(between.length).toBeLessThan(4);
});

it("keeps a narrow band all the way round a sleeve", async () => {
  const { sleeve } = await pressed(body("#ecd"), wellSeen('<path d="M0 190h66v14H0z" fill="#226"/>'));
  for (const x of [8, 75]) expect(Math.min(...evenly(150, (_, y) => lightAt(sleeve, x, y)))).toBeLessThan(80);
});
