"""The values that a piece is filed under, read from the app's own lists so that their order is the same."""

import re

from common.paths import MODELS

_FILES = ("core/src/vocabulary.ts", "vision/src/similarity/likeness.ts")
_SOURCE = "".join((MODELS.parents[1] / file).read_text() for file in _FILES)


def _declaration(name: str) -> str:
    return _SOURCE.split(f"export const {name} = ")[1].split("as const")[0]


def _words(text: str) -> list[str]:
    return re.findall(r'"(\w+)"', text)


KINDS_BY_CATEGORY = {
    category: _words(kinds) for category, kinds in re.findall(r"(\w+): \[([^]]*)]", _declaration("KINDS_BY_CATEGORY"))
}
CATEGORIES = list(KINDS_BY_CATEGORY)
CATEGORY_OF_KIND = {kind: category for category, kinds in KINDS_BY_CATEGORY.items() for kind in kinds}

VALUES = {
    "kind": list(CATEGORY_OF_KIND),
    "colour": _words(_declaration("COLOURS")),
    "pattern": _words(_declaration("PATTERNS")),
    "style": _words(_declaration("STYLES")),
    "warmth": ["1", "2", "3", "4", "5"],
    "sleeve": _words(_declaration("SLEEVE_LENGTHS")),
    "hem": _words(_declaration("HEM_LENGTHS")),
    "shoeCut": _words(_declaration("SHOE_CUTS")),
    "pieces": ["one", "two"],
    "view": ["front", "above", "side"],
    "turns": ["0", "1", "2", "3"],
    "wearable": ["no", "yes"],
}
