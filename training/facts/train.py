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
from facts.network import FactsHead, Sight
from facts.vocabulary import VALUES

EPOCHS, BATCH = 16, 128
# Means, deviations and principal components are measured on this many examples.
SAMPLE = 5000
LOSS_WEIGHTS = {"kind": 2.0, "warmth": 0.4, "pattern": 0.5, "view": 0.5}
# A rare value counts more, by this power of its rarity.
BALANCE = 0.2
# These sources and versions are far commoner in use than among the examples, so they come several times an epoch.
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


def _rarity(marks: Tensor) -> Tensor:
    """A weight for each example, which is 0 where the attribute is not known."""
    best = (marks == 2).float()
    weights = best @ (best.sum(0) + 10) ** -BALANCE
    return weights / weights[weights > 0].mean()


def _loss(logits: Tensor, marks: Tensor) -> Tensor:
    """Any right value will do, the best is a little better, and no value is ever ruled out."""
    logs = logits.log_softmax(1)
    any_right = logs.masked_fill(marks == 0, -30).logsumexp(1)
    return -(0.6 * any_right + 0.38 * (logs * (marks == 2)).sum(1) + 0.02 * logs.mean(1))


def fit(examples: Examples, rows: Tensor) -> FactsHead:
    repeats = torch.tensor([REPEATS.get((each.source, each.version), 1) for each in examples.each])
    epoch = rows.repeat_interleave(repeats[rows])

    def shuffled() -> Tensor:
        return epoch[torch.randperm(len(epoch))]

    torch.manual_seed(0)
    torch.set_flush_denormal(True)
    head = FactsHead(examples.sight.take(shuffled()[:SAMPLE]))
    weights = {name: LOSS_WEIGHTS.get(name, 1) * _rarity(marks) for name, marks in examples.marks.items()}
    rest = [parameter for name, parameter in head.named_parameters() if not name.startswith("colour")]
    groups = [{"params": rest, "weight_decay": 1.0}, {"params": list(head.colour.parameters()), "weight_decay": 0.3}]
    optimiser = torch.optim.AdamW(groups, fused=True)
    batches = [batch for _ in range(EPOCHS) for batch in shuffled().split(BATCH)]
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimiser, [1.2e-3, 8e-3], len(batches), pct_start=0.15)
    for batch in batches:
        logits = head(examples.sight.take(batch))
        losses = [(weights[name][batch] * _loss(logits[name], examples.marks[name][batch])).mean() for name in VALUES]
        optimiser.zero_grad()
        torch.stack(losses).sum().backward()
        optimiser.step()
        schedule.step()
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
