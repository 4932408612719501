"""Step 3: trains the head, reports how it does on the tuning photos and writes vision/models/facts.onnx."""

from collections.abc import Callable
from dataclasses import dataclass

import numpy as np
import torch
from torch import Tensor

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
REPEATS = {("home", "plain"): 3, ("street", "wornWithLegs"): 4, ("street", "roughWithLegs"): 4}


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


def fit(examples: Examples, rows: Tensor) -> FactsHead:
    repeats = torch.tensor([REPEATS.get((each.source, each.version), 1) for each in examples.each])
    repeats *= rows.bincount(minlength=len(repeats))
    torch.manual_seed(0)
    torch.set_flush_denormal(True)
    head = FactsHead(examples.sight.take(torch.multinomial(repeats.float(), SAMPLE)))
    head.learn(examples.sight, examples.marks, repeats)
    return head.eval()


def fit_identity(examples: Examples) -> Identity:
    def pooled(version: str, stickers: set[str]) -> Tensor:
        return examples.sight.pooled[examples.rows(lambda each: each.version == version and each.sticker in stickers)]

    unworn = [
        each for each in examples.each if "kind" in each.labels and each.source != "street" and not is_for_tuning(each)
    ]
    altered = {each.sticker for each in unworn if each.version == "altered"}
    garments = pooled("plain", {each.sticker for each in unworn})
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
