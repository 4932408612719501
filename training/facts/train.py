"""Step 3: trains the head, reports how it does on the tuning photos and writes vision/models/facts.onnx."""

from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass

import numpy as np
import torch
from torch import Tensor

from common.splits import garment_photos
from facts.example import Example
from facts.examples import all_examples, is_for_tuning
from facts.export import export
from facts.identity import Identity
from facts.network import FactsHead
from facts.sight import Sight
from facts.vocabulary import VALUES

# Means, deviations and principal components are measured on this many examples.
SAMPLE = 5000
# These sources and versions are far commoner in use than among the examples, so they count several times.
REPEATS = {
    ("home", "plain"): 4,
    ("home", "mirrored"): 2,
    ("home", "room"): 3,
    ("street", "wornWithLegs"): 4,
    ("street", "roughWithLegs"): 4,
}
# The second opinion does best on photos as they were taken, so their changed copies count little for it.
OPINION_REPEATS = {"home": {"plain": 6.0, "mirrored": 2.0}, "street": {"plain": 1.0, "worn": 1.0}}
OPINION_OF_COPIES = 0.15
# A contributor's photos share one light, so past a few each counts less for colour, by this power of their number.
FEW_PHOTOS, CROWDING = 30, 0.4
# An identity tells apart the pieces of one wardrobe, which these large sources are not like.
NOT_FOR_IDENTITY = ("street", "abo", "polymer", "thrift")


@dataclass
class Examples:
    each: list[Example]
    sight: Sight
    # For each attribute: 2 for the best value, 1 for others that are right.
    marks: dict[str, Tensor]

    def rows(self, holds: Callable[[Example], bool]) -> Tensor:
        return torch.tensor([row for row, example in enumerate(self.each) if holds(example)])


def load(examples: list[Example]) -> Examples:
    def mark(right: list[str], values: list[str]) -> list[int]:
        return [(value in right) + (value in right[:1]) for value in values]

    pooled, swatches = (torch.from_numpy(np.stack(part)) for part in zip(*map(Example.features, examples), strict=True))
    marks = {
        name: torch.tensor([mark(example.labels.get(name, []), values) for example in examples])
        for name, values in VALUES.items()
    }
    sights = [Sight.of(some, theirs / 255) for some, theirs in zip(pooled.split(32), swatches.split(32), strict=True)]
    return Examples(examples, Sight(*map(torch.cat, zip(*sights, strict=True))), marks)


def _room_weights(examples: list[Example]) -> Tensor:
    photos = garment_photos("train") + garment_photos("tune")
    counts = Counter(photo.contributor for photo in photos)
    weights = np.array([max(counts[photo.contributor], FEW_PHOTOS) ** -CROWDING for photo in photos])
    by_name = dict(zip((f"home/{photo.path.stem}" for photo in photos), weights / weights.mean(), strict=True))
    return Tensor([by_name.get(each.photo, 1) for each in examples])


def _opinion_repeats(example: Example) -> float:
    versions = OPINION_REPEATS.get(example.source)
    return versions.get(example.version, OPINION_OF_COPIES) if versions else 1


def fit(examples: Examples, rows: Tensor) -> FactsHead:
    is_taken = rows.bincount(minlength=len(examples.each))
    repeats = is_taken * torch.tensor([REPEATS.get((each.source, each.version), 1) for each in examples.each])
    opinion_repeats = is_taken * torch.tensor([_opinion_repeats(each) for each in examples.each])
    torch.manual_seed(0)
    torch.set_flush_denormal(True)
    head = FactsHead(examples.sight.take(torch.multinomial(repeats.float(), SAMPLE)))
    head.attributes.learn(examples.sight, examples.marks, repeats)
    head.second_opinion.learn(examples.sight, examples.marks, opinion_repeats)
    head.colour.learn(examples.sight, examples.marks, repeats * _room_weights(examples.each))
    return head.eval()


def fit_identity(examples: Examples) -> Identity:
    def pooled(version: str, stickers: set[str]) -> Tensor:
        return examples.sight.pooled[examples.rows(lambda each: each.version == version and each.sticker in stickers)]

    unworn = [
        each
        for each in examples.each
        if "kind" in each.labels and each.source not in NOT_FOR_IDENTITY and not is_for_tuning(each)
    ]
    altered = {each.sticker for each in unworn if each.version == "altered"}
    garments = pooled("plain", {each.sticker for each in unworn})
    torch.manual_seed(0)
    return Identity(garments, pooled("plain", altered), pooled("altered", altered))


@torch.no_grad()
def report(head: FactsHead, examples: Examples, source: str, version: str) -> None:
    rows = examples.rows(lambda each: is_for_tuning(each) and (each.source, each.version) == (source, version))
    for name, logits in head(examples.sight.take(rows)).items():
        marks = examples.marks[name][rows]
        is_right = marks.gather(1, logits.argmax(1, keepdim=True))[marks.any(1)] > 0
        if len(is_right):
            print(f"{source} {name}: {is_right.float().mean():.1%} of {len(is_right)}")


def main() -> None:
    examples = load(list(all_examples()))
    head = fit(examples, examples.rows(lambda each: not is_for_tuning(each)))
    report(head, examples, "home", "plain")
    report(head, examples, "street", "worn")
    export(head, fit_identity(examples))


if __name__ == "__main__":
    main()
