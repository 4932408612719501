"""Screenshots of made-up shops: phone and desktop, light and dark, one product or a grid, short or long."""

from dataclasses import replace
from functools import cache
from random import choice, choices, randint, uniform

import numpy as np
from PIL import Image, ImageDraw, ImageFont

from cutout.compose import any_colour, chance
from cutout.people import model
from cutout.photos import resize
from cutout.props import collar_shot, studio
from cutout.scene import Scene

WORDS = (
    "Cotton relaxed fit shirt Add to bag Size XS M L Colour New Sale -30% €49.99 $120 Free delivery Reviews Women Men"
)

_font = cache(ImageFont.load_default)


class Page:
    def __init__(self, width: int, height: int) -> None:
        is_dark = chance(0.3)
        paper = randint(0, 35) if is_dark else choice([255, 255, randint(235, 252)])
        self.ink = (randint(190, 255) if is_dark else randint(0, 80),) * 3
        self.accent = tuple(int(level) for level in any_colour())
        self.image = Image.new("RGB", (width, height), (paper,) * 3)
        self.pen = ImageDraw.Draw(self.image)
        self.garment, self.cover = Image.new("F", (width, height)), Image.new("F", (width, height))
        self.is_worn = chance(0.4)
        self.shots: list[Scene] = []
        self.boxes: list[tuple[int, int, int, int]] = []

    def text(self, x: int, y: int, width: int, size: int, colour: tuple[int, ...] | None = None) -> None:
        words = " ".join(choices(WORDS.split(), k=20))[: max(1, int(uniform(0.8, 1.8) * width / size))]
        self.pen.text((x, y), words, colour or self.ink, _font(size), stroke_width=choice([0, 0, 0, 0.4]))

    def details(self, x: int, y: int, width: int, bottom: int) -> None:
        """Rows of text, size chips, colour swatches and buttons."""
        while y < bottom:
            height, corner = randint(24, 44), choice([0, 6, 22])
            if chance(0.6):
                height = choice([11, 12, 14, 18, 24])
                self.text(x, y, width, height)
            elif chance(0.5):
                self.pen.rounded_rectangle((x, y, x + width, y + height), corner, self.accent)
                self.text(x + width // 3, y + height // 4, width // 3, height // 2, (255, 255, 255))
            else:
                for left in range(x, x + width - height, height + 10)[: randint(2, 6)]:
                    fill = tuple(int(level) for level in any_colour()) if corner == 22 else None
                    self.pen.rounded_rectangle((left, y, left + height, y + height), corner, fill, self.ink)
            y += height + randint(6, 18)

    def photo(self, x: int, y: int, width: int, height: int) -> None:
        # Pictures repeat, which is quicker and just as hard.
        if len(self.shots) < 2:
            shoot = collar_shot if chance(0.3) else studio
            self.shots.append(model() if self.is_worn else shoot((360, 360 * height // width)))
        shot = self.shots[len(self.boxes) % 2]
        scale = min(width / shot.size[0], height / shot.size[1]) * uniform(1, 1.1)
        size = min(width, round(shot.size[0] * scale)), min(height, round(shot.size[1] * scale))
        corner = (x + (width - size[0]) // 2, y)
        self.image.paste(Image.fromarray(resize(shot.rgb.clip(0, 255).astype(np.uint8), size)), corner)
        self.garment.paste(Image.fromarray(resize(shot.garment, size)), corner)
        self.boxes.append((x, y, x + width, y + height))
        if width > 120 and chance(0.5):
            self._badge(x + choice([8, width - 66]), y + choice([8, 8, height - 40]))

    def _badge(self, x: int, y: int) -> None:
        is_round = chance(0.5)
        box, corner = ((x, y, x + 32, y + 32), 16) if is_round else ((x, y, x + 58, y + 24), 3)
        self.pen.rounded_rectangle(box, corner, "white" if is_round else self.accent)
        self.text(x + 8, y + 6, 10 if is_round else 40, 12, (128, 128, 128))
        ImageDraw.Draw(self.cover).rounded_rectangle(box, corner, 1)

    def grid(self, x: int, y: int, columns: int) -> None:
        step = (self.image.width - x) // columns
        height = int(step * uniform(0.95, 1.35))
        for top in range(y, self.image.height - 60, height + 62):
            for left in range(x, x + columns * step, step):
                self.photo(left, top, step - 12, height)
                self.text(left, top + height + 6, step - 12, 12)
                self.text(left, top + height + 24, step // 3, 14)

    def scene(self) -> Scene:
        scene = Scene.of(np.array(self.image), np.array(self.garment))
        return replace(scene, cover=np.array(self.cover) * scene.garment, is_worn=self.is_worn, is_cover_whole=False)


def shop_page() -> Page:
    is_phone = chance(0.65)
    width, height = (390, choice([700, 844, 844, 844, 844, 1700])) if is_phone else (1100, randint(560, 800))
    page, top = Page(width, height), randint(50, 150)
    if chance(0.4):
        page.pen.rectangle((0, 0, width, top - 12), page.accent)
    page.details(12, 6, width - 24, top - 40)
    if chance(0.25):
        page.grid(12, top, 2 if is_phone else randint(3, 5))
        return page
    left = choice([0, 16, 40]) if is_phone else randint(90, 200)
    side = width - 2 * left if is_phone else randint(300, 460)
    bottom = top + int(side * uniform(0.85, 1.35))
    page.photo(left, top, side, bottom - top)
    thumbnails = choice([0, 3, 4])
    for index in range(thumbnails):
        page.photo(*((16 + 72 * index, bottom + 8) if is_phone else (left - 76, top + 84 * index)), 64, 76)
    if is_phone:
        page.details(16, bottom + (96 if thumbnails else 12), width - 32, 1100)
        page.grid(12, 1160, 2)
    else:
        page.details(left + side + 40, top, 340, height)
    return page
